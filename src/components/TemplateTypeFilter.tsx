import { startTransition, useOptimistic, type ReactElement } from 'react';

import { templateTypes, type TemplateType } from '@/domain/template/template';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Chip, ChipRow } from '@/ui/Chip';

interface TemplateTypeFilterProps {
  /** Null selects all types. */
  value: TemplateType | null;
  onChange: (value: TemplateType | null) => void;
}

export function TemplateTypeFilter({ value, onChange }: TemplateTypeFilterProps): ReactElement {
  const { t } = useTranslation();
  const [selectedType, setSelectedType] = useOptimistic(value);

  // The chip is selected at once, and the previous rows stay until the next ones have rendered.
  function selectType(type: TemplateType | null): void {
    startTransition(() => {
      setSelectedType(type);
      onChange(type);
    });
  }

  return (
    <ChipRow>
      {[null, ...templateTypes].map((type) => (
        <Chip
          key={type}
          title={type === null ? t('common.all') : t(`workout.types.${type}`)}
          isSelected={type === selectedType}
          onPress={() => selectType(type)}
        />
      ))}
    </ChipRow>
  );
}
