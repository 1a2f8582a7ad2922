import type { LucideIcon } from 'lucide-react-native';
import Share from 'lucide-react-native/icons/share';
import type { PropsWithChildren, ReactElement } from 'react';

import { useTranslation } from '@/i18n/TranslationProvider';
import { Button, type ButtonProps } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { FieldError } from '@/ui/FieldError';
import { Column, Row } from '@/ui/Flex';
import { IconTile } from '@/ui/IconTile';
import { Text } from '@/ui/Text';

import type { FileExport } from './useFileExports';

interface ExportCardProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  message: string;
  button: Pick<ButtonProps, 'title' | 'variant' | 'isDisabled'>;
  fileExport: FileExport;
}

export function ExportCard(props: ExportCardProps): ReactElement {
  const { icon, title, subtitle, message, button, fileExport, children } = props;
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} />
        <Column flex={1}>
          <Text variant="rowTitle" role="heading">
            {title}
          </Text>
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        </Column>
      </Row>
      {children}
      <Text variant="secondary" color="textMuted">
        {message}
      </Text>
      <FieldError message={fileExport.errorMessage} />
      <Button
        title={fileExport.isPending ? t('backup.export.preparing') : button.title}
        icon={Share}
        variant={button.variant}
        isDisabled={fileExport.isPending || button.isDisabled}
        onPress={fileExport.start}
      />
    </Card>
  );
}
