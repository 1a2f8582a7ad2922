import type { ReactElement } from 'react';

import type { TemplateType } from '@/domain/template/template';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Button } from '@/ui/Button';
import { NavigationBar } from '@/ui/NavigationBar';

interface EditorNavigationBarProps {
  type: TemplateType;
  canSave: boolean;
  onSave: () => void;
}

export function EditorNavigationBar({
  type,
  canSave,
  onSave,
}: EditorNavigationBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <NavigationBar
      title={t(`workout.types.${type}`)}
      dismissal="close"
      actions={
        <Button title={t('common.save')} size="small" isDisabled={!canSave} onPress={onSave} />
      }
    />
  );
}
