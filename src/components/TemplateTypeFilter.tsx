import type { ReactElement } from 'react';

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
  return (
    <ChipRow>
      {[null, ...templateTypes].map((type) => (
        <Chip
          key={type}
          title={type === null ? t('common.all') : t(`workout.types.${type}`)}
          isSelected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </ChipRow>
  );
}
