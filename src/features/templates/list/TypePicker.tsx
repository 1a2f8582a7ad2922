import { useNavigation } from '@react-navigation/native';
import FileInput from 'lucide-react-native/icons/file-input';
import LibraryBig from 'lucide-react-native/icons/library-big';
import type { ReactElement } from 'react';

import { TemplateTypeTile } from '@/components/TemplateTypeTile';
import { createDefaultDefinition } from '@/domain/template/defaults';
import { templateTypes, type TemplateType } from '@/domain/template/template';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useTemplates } from '@/queries/templates';
import { Divider } from '@/ui/Card';
import { Column } from '@/ui/Flex';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';

import { createUniqueName } from './createUniqueName';

interface TypePickerProps {
  onImport: () => void;
  onClose: () => void;
}

/** The ways to get a new template: one of the four editors, the library or a file. */
export function TypePicker({ onImport, onClose }: TypePickerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: templates = [] } = useTemplates();

  function openEditor(type: TemplateType): void {
    onClose();
    const name = createUniqueName(templates, t(`templates.suggestedNames.${type}`));
    const initialDefinition = createDefaultDefinition(type, name);
    navigation.navigate('TemplateEditor', { templateId: null, initialDefinition });
  }

  function openLibrary(): void {
    onClose();
    navigation.navigate('WorkoutLibrary');
  }

  function importFile(): void {
    onClose();
    onImport();
  }

  return (
    <Sheet title={t('templates.newTemplate')} onClose={onClose}>
      <Column>
        {templateTypes.map((type) => (
          <ListRow
            key={type}
            title={t(`workout.types.${type}`)}
            subtitle={t(`templates.typeDescriptions.${type}`)}
            leading={<TemplateTypeTile type={type} />}
            onPress={() => openEditor(type)}
          />
        ))}
        <Divider />
        <ListRow
          title={t('templates.library.title')}
          subtitle={t('templates.library.description')}
          leading={<IconTile icon={LibraryBig} color="accentText" />}
          onPress={openLibrary}
        />
        <ListRow
          title={t('templates.zwoImport.title')}
          subtitle={t('templates.zwoImport.description')}
          leading={<IconTile icon={FileInput} color="accentText" />}
          onPress={importFile}
        />
      </Column>
    </Sheet>
  );
}
