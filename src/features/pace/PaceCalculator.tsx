import { useFormik, type FormikErrors } from 'formik';
import type { TFunction } from 'i18next';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useRef, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { DistanceUnitToggle } from '@/components/DistanceUnitToggle';
import { formatMinutesAndSeconds } from '@/domain/units/duration';
import { getPaceRangeSec } from '@/domain/units/pace';
import { formatSpeedValue, speedUnitSymbols } from '@/domain/units/speed';
import { formatSpeedRangeError } from '@/i18n/formatSpeedRangeError';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useSettings } from '@/queries/settings';
import { Card } from '@/ui/Card';
import { FieldError } from '@/ui/FieldError';
import { Row } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';
import { FormScrollView } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { CalculatorField } from './CalculatorField';
import { describeFinishTimes } from './finishTimes';
import {
  getFieldText,
  normalizeEntry,
  parseEntrySpeedKmh,
  type PaceEntry,
  type PaceField,
} from './paceEntry';
import { ReferenceTable } from './ReferenceTable';

/** The error is a code, because a stored message would outlast a change of the app language. */
function validateEntry(entry: PaceEntry): FormikErrors<PaceEntry> {
  const isValid = entry.text.trim() === '' || parseEntrySpeedKmh(entry) !== null;
  return isValid ? {} : { text: 'outOfRange' };
}

function formatRangeError({ field, unit }: PaceEntry, t: TFunction): string {
  if (field === 'speed') return formatSpeedRangeError(unit, t);
  const { min, max } = getPaceRangeSec(unit);
  const range = { min: formatMinutesAndSeconds(min), max: formatMinutesAndSeconds(max) };
  return t('pace.invalidPace', range);
}

export function PaceCalculator(): ReactElement {
  const { t } = useTranslation();
  const { distanceUnit: unit } = useSettings();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const form = useFormik<PaceEntry>({
    initialValues: { field: 'speed', text: '', unit },
    validate: validateEntry,
    // The result is live, so there is nothing to submit.
    onSubmit: () => undefined,
  });
  const { values: entry, setValues } = form;
  const speedKmh = parseEntrySpeedKmh(entry);
  // Invalid text has no value in the other unit, where both fields are therefore empty.
  const hasError = entry.unit === unit && form.errors.text !== undefined;
  const errorMessage = hasError ? formatRangeError(entry, t) : undefined;

  function selectSpeed(selectedSpeedKmh: number): void {
    Keyboard.dismiss();
    void setValues({ field: 'speed', text: formatSpeedValue(selectedSpeedKmh, unit), unit });
    scrollViewRef.current?.scrollTo({ y: 0 });
  }

  function renderField(field: PaceField, unitText: string, placeholder: string): ReactElement {
    return (
      <CalculatorField
        title={t(`workout.measures.${field}`)}
        unit={unitText}
        placeholder={placeholder}
        value={getFieldText(entry, field, unit)}
        errorMessage={entry.field === field ? errorMessage : undefined}
        onChange={(text) => setValues({ field, text, unit })}
        onBlur={() => setValues(normalizeEntry)}
      />
    );
  }

  return (
    <FormScrollView ref={scrollViewRef} keyboardDismissMode="on-drag">
      <Card>
        <DistanceUnitToggle />
        <Row gap="sm">
          {renderField('speed', speedUnitSymbols[unit], '0.0')}
          <Icon icon={ArrowLeftRight} size={18} color="textMuted" />
          {renderField('pace', t('pace.paceUnit', { unit }), '0:00')}
        </Row>
        {errorMessage === undefined ? (
          <Text variant="secondary" color="textMuted" align="center">
            {speedKmh === null ? t('pace.hint') : describeFinishTimes(speedKmh, t)}
          </Text>
        ) : (
          <FieldError message={errorMessage} />
        )}
      </Card>
      <ReferenceTable unit={unit} selectedSpeedKmh={speedKmh} onSelect={selectSpeed} />
    </FormScrollView>
  );
}
