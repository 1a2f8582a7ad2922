import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { convertToKm, type DistanceUnit } from '@/domain/units/distance';
import { formatSpeedValue, speedUnitSymbols } from '@/domain/units/speed';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Flex';
import { Text, type TextProps } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme';
import { getFigureStyle, minTouchSize, radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { describeFinishTimes, formatFinishTime, raceDistancesKm } from './finishTimes';
import { formatFieldValue } from './paceEntry';

/** In km/h and mph, from a walk to a fast run. */
const commonSpeeds: Record<DistanceUnit, number[]> = {
  km: [5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 18, 20],
  mi: [3, 3.5, 4, 4.5, 5, 5.5, 6, 6.5, 7, 7.5, 8, 8.5, 9, 10, 11, 12],
};

/** Relative widths of the speed, pace, 5 km and 10 km columns. */
const columnWeights = [3, 4, 5, 5];
/** Below this, two adjacent times with hours would touch at the regular size. */
const minRegularWindowWidth = 360;

function Cells({ texts, style, ...textProps }: TextProps & { texts: string[] }): ReactElement[] {
  return texts.map((text, columnIndex) => (
    <Text
      key={columnIndex}
      align={columnIndex === 0 ? 'left' : 'right'}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.3}
      style={[{ flex: columnWeights[columnIndex] }, style]}
      {...textProps}
    >
      {text}
    </Text>
  ));
}

interface SpeedRowProps {
  speedKmh: number;
  unit: DistanceUnit;
  isSelected: boolean;
  onSelect: (speedKmh: number) => void;
}

const SpeedRow = memo(function SpeedRow({
  speedKmh,
  unit,
  isSelected,
  onSelect,
}: SpeedRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().width < minRegularWindowWidth;
  const speedText = formatFieldValue(speedKmh, 'speed', unit);
  const paceText = formatFieldValue(speedKmh, 'pace', unit);
  const finishTimes = raceDistancesKm.map((distanceKm) => formatFinishTime(distanceKm, speedKmh));
  return (
    <Touchable
      role="radio"
      label={`${speedText} ${speedUnitSymbols[unit]}, ${paceText} ${t('pace.paceUnit', { unit })}`}
      accessibilityHint={describeFinishTimes(speedKmh, t)}
      aria-checked={isSelected}
      onPress={() => onSelect(speedKmh)}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <Cells
        texts={[speedText, paceText, ...finishTimes]}
        variant="smallFigure"
        color={isSelected ? 'accentText' : 'text'}
        style={isCompact && styles.compactFigure}
      />
    </Touchable>
  );
});

interface ReferenceTableProps extends Pick<SpeedRowProps, 'unit' | 'onSelect'> {
  selectedSpeedKmh: number | null;
}

export function ReferenceTable({
  unit,
  selectedSpeedKmh,
  onSelect,
}: ReferenceTableProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const speedsKmh = commonSpeeds[unit].map((speed) => convertToKm(speed, unit));
  const selectedText = selectedSpeedKmh === null ? null : formatSpeedValue(selectedSpeedKmh, unit);
  const columnTitles = [
    speedUnitSymbols[unit],
    t('pace.paceUnit', { unit }),
    ...raceDistancesKm.map((distanceKm) => `${distanceKm} km`),
  ];
  return (
    <Card role="radiogroup" aria-label={t('pace.table')} style={styles.card}>
      <Row aria-hidden style={styles.header}>
        <Cells texts={columnTitles} variant="label" color="textMuted" />
      </Row>
      {speedsKmh.map((speedKmh) => (
        <SpeedRow
          key={speedKmh}
          speedKmh={speedKmh}
          unit={unit}
          isSelected={formatSpeedValue(speedKmh, unit) === selectedText}
          onSelect={onSelect}
        />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, padding: spacing.sm },
  header: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: minTouchSize,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  compactFigure: getFigureStyle(19),
  selectedRow: { backgroundColor: colors.surfaceRaised },
}));
