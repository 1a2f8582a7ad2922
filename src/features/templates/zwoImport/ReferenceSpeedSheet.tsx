import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DistanceUnitToggle } from '@/components/DistanceUnitToggle';
import { TemplateOverview } from '@/components/TemplateOverview';
import { useUnitFormatters } from '@/components/useUnitFormatters';
import type { RunningDefinition } from '@/domain/template/template';
import { speedUnitSymbols } from '@/domain/units/speed';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useSettings } from '@/queries/settings';
import { getReferenceRace } from '@/serialization/zwo/createRunningDefinition';
import { lengthUnits, type ZwoWorkout } from '@/serialization/zwo/zwoWorkout';
import { Button } from '@/ui/Button';
import { Divider } from '@/ui/Card';
import { FieldError } from '@/ui/FieldError';
import { Column } from '@/ui/Flex';
import { FieldRow, NumberField } from '@/ui/NumberField';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { useReferenceSpeedForm } from './useReferenceSpeedForm';

interface ReferenceSpeedSheetProps {
  workout: ZwoWorkout;
  onConfirm: (definition: RunningDefinition) => void;
  onClose: () => void;
}

/** Asks for the speed that a run's powers refer to, and previews the resulting workout. */
export function ReferenceSpeedSheet({
  workout,
  onConfirm,
  onClose,
}: ReferenceSpeedSheetProps): ReactElement {
  const { t } = useTranslation();
  const { distanceUnit } = useSettings();
  const { formatPace } = useUnitFormatters();
  const form = useReferenceSpeedForm(workout, distanceUnit, onConfirm);
  const paceText = form.referenceSpeedKmh === null ? null : formatPace(form.referenceSpeedKmh);
  const reference = t(
    `zwo.referenceSpeed.references.${getReferenceRace(workout) ?? 'unspecified'}`,
  );

  return (
    <Sheet
      title={t('zwo.referenceSpeed.title')}
      onClose={onClose}
      footer={
        <Button
          title={t('zwo.referenceSpeed.review')}
          isDisabled={form.definition === null}
          onPress={form.submitForm}
        />
      }
    >
      <Text variant="secondary" color="textMuted">
        {t('zwo.referenceSpeed.explanation', { reference })}
      </Text>
      <FieldRow>
        <NumberField
          title={t('zwo.referenceSpeed.field')}
          value={form.speedText}
          onChange={form.setSpeedText}
          errorMessage={form.errorMessage}
          unit={joinDetails(speedUnitSymbols[distanceUnit], paceText)}
          allowsDecimal
        />
        <Column justify="center">
          <DistanceUnitToggle />
        </Column>
      </FieldRow>
      <Column gap="md" style={styles.result}>
        {form.definition === null ? (
          <FieldError message={form.errorMessage} />
        ) : (
          <>
            <Divider />
            <TemplateOverview definition={form.definition} />
          </>
        )}
      </Column>
      {workout.lengthUnit === 'metres' && (
        <Text variant="secondary">{t('zwo.referenceSpeed.distanceNote')}</Text>
      )}
      {workout.lengthUnit === null && (
        <Column gap="sm">
          <Text variant="secondary">{t('zwo.referenceSpeed.lengthUnitQuestion')}</Text>
          <SegmentedControl
            label={t('zwo.referenceSpeed.lengthUnit')}
            options={lengthUnits}
            getTitle={(option) => t(`zwo.referenceSpeed.lengthUnits.${option}`)}
            value={form.assumedLengthUnit}
            onChange={form.setAssumedLengthUnit}
          />
        </Column>
      )}
    </Sheet>
  );
}

// The height of the preview, so that the field does not move when an error replaces it.
const styles = StyleSheet.create({ result: { minHeight: 117 } });
