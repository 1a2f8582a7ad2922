import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n/TranslationProvider';
import { useSettings } from '@/queries/settings';
import type { ZwoProblem } from '@/serialization/zwo/zwoError';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Flex';
import { IconTile } from '@/ui/IconTile';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { formatZwoProblem } from './formatZwoProblem';

interface ImportFailureSheetProps {
  problem: ZwoProblem;
  fileName?: string;
  onChooseAnother: () => void;
  onClose: () => void;
}

export function ImportFailureSheet({
  problem,
  fileName,
  onChooseAnother,
  onClose,
}: ImportFailureSheetProps): ReactElement {
  const { t } = useTranslation();
  const { distanceUnit } = useSettings();
  return (
    <Sheet
      title={t('zwo.failure.title')}
      subtitle={fileName}
      onClose={onClose}
      footer={
        <>
          <Button title={t('zwo.failure.chooseAnother')} onPress={onChooseAnother} />
          <Button title={t('common.close')} variant="secondary" onPress={onClose} />
        </>
      }
    >
      <Row gap="md">
        <IconTile icon={FileX} color="danger" />
        <Column flex={1}>
          <Text role="alert">{formatZwoProblem(problem, distanceUnit, t)}</Text>
        </Column>
      </Row>
    </Sheet>
  );
}
