import { memo, type ReactElement } from 'react';

import { getExercise } from '@/domain/exercise/catalog';
import type { ExerciseMode } from '@/domain/exercise/exercise';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useSettings } from '@/queries/settings';
import { Card } from '@/ui/Card';
import { FieldRow, NumberField } from '@/ui/NumberField';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';

import { ExerciseHeader } from '../editor/ExerciseHeader';
import { FieldErrors } from '../editor/FieldErrors';
import type { StrengthItemValues } from '../form/formValues';
import { formatWeightInput } from '../form/inputs';
import { patchItem, type UpdateItems } from '../form/keyedItems';
import { parseStrengthItem } from '../form/parseFormValues';
import { useFieldTexts } from '../form/useFieldTexts';

const modes: readonly ExerciseMode[] = ['reps', 'time'];

interface StrengthItemCardProps {
  item: StrengthItemValues;
  updateItems: UpdateItems<StrengthItemValues>;
  onOpenMenu: (itemKey: string) => void;
}

export const StrengthItemCard = memo(function StrengthItemCard({
  item,
  updateItems,
  onOpenMenu,
}: StrengthItemCardProps): ReactElement {
  const { t, language } = useTranslation();
  const { weightUnit } = useSettings();
  const name = getExercise(item.exerciseId).name[language];
  const parsedItem = parseStrengthItem(item, weightUnit);
  const { getFieldProps, errorMessages } = useFieldTexts('strength', parsedItem, name);
  const amountName = item.mode === 'reps' ? 'repCount' : 'durationSec';

  function changeItem(changes: Partial<StrengthItemValues>): void {
    updateItems((items) => patchItem(items, item.key, changes));
  }

  return (
    <Card>
      <ExerciseHeader itemKey={item.key} exerciseId={item.exerciseId} onOpenMenu={onOpenMenu} />
      <SegmentedControl
        label={t('templates.strength.mode', { name })}
        options={modes}
        getTitle={(mode) => t(`templates.strength.modes.${mode}`)}
        value={item.mode}
        onChange={(mode) => changeItem({ mode })}
      />
      <FieldRow>
        <NumberField
          {...getFieldProps(amountName)}
          value={String(item[amountName])}
          unit={item.mode === 'time' ? t('workout.secondsUnit') : undefined}
          onChange={(amount) => changeItem({ [amountName]: amount })}
        />
        <NumberField
          {...getFieldProps('setCount')}
          value={String(item.setCount)}
          onChange={(setCount) => changeItem({ setCount })}
        />
        <NumberField
          {...getFieldProps('restSec')}
          value={String(item.restSec)}
          unit={t('workout.secondsUnit')}
          onChange={(restSec) => changeItem({ restSec })}
        />
        {item.weightKg !== null && (
          <NumberField
            {...getFieldProps('weightKg')}
            value={formatWeightInput(item.weightKg, weightUnit)}
            unit={weightUnit}
            allowsDecimal
            onChange={(weightKg) => changeItem({ weightKg })}
          />
        )}
      </FieldRow>
      <FieldErrors messages={errorMessages} />
      {item.weightKg !== null && errorMessages.length === 0 && (
        <Text variant="secondary" color="textMuted">
          {t('templates.strength.weightHint')}
        </Text>
      )}
    </Card>
  );
});
