import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n/TranslationProvider';
import { IconButton } from '@/ui/IconButton';

import { TypePicker } from './list/TypePicker';
import { useTypePickerState } from './list/useTypePickerState';
import { useZwoImport } from './zwoImport/useZwoImport';

export function CreateTemplateButton(): ReactElement {
  const { t } = useTranslation();
  const { isOpen, openPicker, closePicker } = useTypePickerState();
  const { startImport, sheet: importSheet } = useZwoImport();
  return (
    <>
      <IconButton
        icon={Plus}
        label={t('templates.newTemplate')}
        variant="primary"
        onPress={openPicker}
      />
      {isOpen && <TypePicker onImport={startImport} onClose={closePicker} />}
      {importSheet}
    </>
  );
}
