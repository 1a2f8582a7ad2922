import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n/TranslationProvider';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/Flex';
import { FieldRow, NumberField } from '@/ui/NumberField';

import { TabataExercises } from './TabataExercises';
import type { EditorFieldsProps } from '../editor/editorFieldsProps';
import { FieldErrors } from '../editor/FieldErrors';
import type { FieldName } from '../form/fieldTexts';
import type { TabataValues } from '../form/formValues';
import { parseTabata } from '../form/parseFormValues';
import { useFieldTexts } from '../form/useFieldTexts';

export function TabataFields({
  values,
  setField,
  scrollRef,
}: EditorFieldsProps<TabataValues>): ReactElement {
  const { t } = useTranslation();
  const { getFieldProps, errorMessages } = useFieldTexts('tabata', parseTabata(values));
  const secondsUnit = t('workout.secondsUnit');

  function renderField(name: FieldName & keyof TabataValues, unit?: string): ReactElement {
    return (
      <NumberField
        {...getFieldProps(name)}
        value={String(values[name])}
        unit={unit}
        onChange={(text) => setField(name, text)}
      />
    );
  }

  return (
    <>
      <Card>
        <Column gap="sm">
          <FieldRow>
            {renderField('workSec', secondsUnit)}
            {renderField('restSec', secondsUnit)}
            {renderField('roundCount')}
          </FieldRow>
          <FieldRow>
            {renderField('setCount')}
            {renderField('setRestSec', secondsUnit)}
          </FieldRow>
        </Column>
        <FieldErrors messages={errorMessages} />
      </Card>
      <TabataExercises exercises={values.exercises} setField={setField} scrollRef={scrollRef} />
    </>
  );
}
