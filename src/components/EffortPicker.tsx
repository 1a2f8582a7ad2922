import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

import { getEffortLevel } from '@/domain/session/effortLevel';
import { perceivedEffortRange } from '@/domain/session/session';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Flex';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme';
import { minTouchSize, radii } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

const effortOptions = Array.from(
  { length: perceivedEffortRange.max - perceivedEffortRange.min + 1 },
  (_, index) => perceivedEffortRange.min + index,
);

/** The number with its verbal anchor, as in "7 · Hard". */
export function formatEffort(t: TFunction, effort: number): string {
  return joinDetails(String(effort), t(`history.effortPicker.levels.${getEffortLevel(effort)}`));
}

interface EffortPickerProps {
  value: number | null;
  /** Pressing the selected option clears it. */
  onChange: (value: number | null) => void;
}

export function EffortPicker({ value, onChange }: EffortPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t('history.effortPicker.title');
  return (
    <Card>
      <Row justify="space-between" wraps>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="secondary" color="textMuted">
          {value === null ? t('history.effortPicker.optional') : formatEffort(t, value)}
        </Text>
      </Row>
      <Row role="radiogroup" aria-label={title} gap="sm" wraps>
        {effortOptions.map((effort) => (
          <Touchable
            key={effort}
            role="radio"
            label={String(effort)}
            accessibilityHint={t(`history.effortPicker.levels.${getEffortLevel(effort)}`)}
            aria-checked={effort === value}
            onPress={() => onChange(effort === value ? null : effort)}
            style={[styles.option, effort === value && styles.selectedOption]}
          >
            <Text variant="smallFigure" color={effort === value ? 'onAccent' : 'text'}>
              {effort}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    // Just over a sixth of the row, which gives two rows of five at every width.
    flexBasis: '17%',
    flexGrow: 1,
    minHeight: minTouchSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
  selectedOption: { backgroundColor: colors.accent },
}));
