import type { TemplateType } from '@/domain/template/template';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useSettings } from '@/queries/settings';

import { fieldNames, getFieldTitle, getRangeMessage, type FieldName } from './fieldTexts';

interface FieldTextProps {
  title: string;
  label: string;
  errorMessage: string | undefined;
}

interface FieldTexts {
  getFieldProps: (name: FieldName) => FieldTextProps;
  /** The distinct messages of all invalid fields. */
  errorMessages: string[];
}

/** The titles, accessible names and errors of the fields of one item. NaN marks an invalid field. */
export function useFieldTexts(
  type: TemplateType,
  parsedFields: Partial<Record<FieldName, number | null>>,
  itemLabel?: string,
): FieldTexts {
  const { t } = useTranslation();
  const settings = useSettings();
  const errorsByName = new Map(
    fieldNames
      .filter((name) => Number.isNaN(parsedFields[name]))
      .map((name) => [name, getRangeMessage(t, type, name, settings)]),
  );

  function getFieldProps(name: FieldName): FieldTextProps {
    const title = getFieldTitle(t, type, name);
    const label = itemLabel === undefined ? title : `${itemLabel}, ${title}`;
    return { title, label, errorMessage: errorsByName.get(name) };
  }

  return { getFieldProps, errorMessages: [...new Set(errorsByName.values())] };
}
