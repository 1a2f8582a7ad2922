import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarChart, type barDataItem as BarDataItem } from 'react-native-gifted-charts';

import { Text } from './Text';
import { useColors } from './theme';
import { maxContentWidth, screenMargin, spacing } from './tokens';
import { Touchable } from './Touchable';

export interface ChartColumn {
  value: number;
  /** Shown above the bar. */
  valueText: string;
  /** Shown below the bar. */
  axisText: string;
  /** The accessible name. */
  label: string;
}

interface ColumnChartProps {
  /** The accessible name of the chart. */
  label: string;
  /** At most `useChartLayout().columnCount`. */
  columns: readonly ChartColumn[];
  highlightedIndex: number;
  /** Makes the columns selectable. */
  onSelect?: (index: number) => void;
}

const barGap = 10;
const maxBarHeight = 92;
const valueTextHeight = 24;
const axisTextHeight = 24;
const minColumnWidth = 40;
const maxColumnCount = 8;

/** The layout of a chart in a full-width card. Deriving it avoids a second render to measure. */
export function useChartLayout(): { columnCount: number; columnWidth: number } {
  const contentWidth = Math.min(useWindowDimensions().width, maxContentWidth);
  const width = contentWidth - 2 * (screenMargin + spacing.lg) + barGap;
  const columnCount = Math.min(maxColumnCount, Math.floor(width / minColumnWidth));
  return { columnCount, columnWidth: width / columnCount };
}

function ChartText({
  text,
  isHighlighted,
}: {
  text: string;
  isHighlighted: boolean;
}): ReactElement {
  return (
    <Text
      variant="caption"
      color={isHighlighted ? 'text' : 'textMuted'}
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={1.15}
    >
      {text}
    </Text>
  );
}

function Bars({
  columns,
  highlightedIndex,
}: Pick<ColumnChartProps, 'columns' | 'highlightedIndex'>): ReactElement {
  const colors = useColors();
  const { columnCount, columnWidth } = useChartLayout();
  const maxValue = Math.max(1, ...columns.map((column) => column.value));
  const data = columns.map(({ value, valueText }, index): BarDataItem => ({
    // Whole points, because fractional heights put the bars on different baselines.
    value: Math.round((value / maxValue) * maxBarHeight),
    frontColor: index === highlightedIndex ? colors.accent : colors.inactive,
    topLabelComponent: () => (
      <ChartText text={valueText} isHighlighted={index === highlightedIndex} />
    ),
  }));
  return (
    <BarChart
      data={data}
      maxValue={maxBarHeight}
      width={columnCount * columnWidth}
      height={maxBarHeight}
      minHeight={3}
      barWidth={columnWidth - barGap}
      barBorderRadius={8}
      spacing={barGap}
      initialSpacing={0}
      endSpacing={0}
      yAxisExtraHeight={valueTextHeight}
      topLabelContainerStyle={[styles.valueText, { width: columnWidth }]}
      yAxisLabelWidth={0}
      yAxisThickness={0}
      xAxisThickness={0}
      hideAxesAndRules
      disableScroll
      disablePress
    />
  );
}

interface ColumnOverlayProps extends Pick<ColumnChartProps, 'onSelect'> {
  column: ChartColumn;
  index: number;
  isHighlighted: boolean;
}

/**
 * The library's bars have no accessible name, and an empty bar is too small to tap. A transparent
 * full-height column over each bar therefore takes the touches and the screen reader's focus.
 */
function ColumnOverlay({
  column,
  index,
  isHighlighted,
  onSelect,
}: ColumnOverlayProps): ReactElement {
  const style = [styles.column, { width: useChartLayout().columnWidth }];
  const axisText = <ChartText text={column.axisText} isHighlighted={isHighlighted} />;
  return onSelect ? (
    <Touchable
      role="radio"
      label={column.label}
      aria-checked={isHighlighted}
      onPress={() => onSelect(index)}
      style={style}
    >
      {axisText}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={column.label} style={style}>
      {axisText}
    </View>
  );
}

export function ColumnChart(props: ColumnChartProps): ReactElement {
  const { label, columns, highlightedIndex, onSelect } = props;
  // The library renders every bar again for a new highlight, which must not delay the selection.
  const highlightedBarIndex = useDeferredValue(highlightedIndex);
  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.bars}>
        <Bars columns={columns} highlightedIndex={highlightedBarIndex} />
      </View>
      <View role={onSelect ? 'radiogroup' : 'group'} aria-label={label} style={styles.columns}>
        {columns.map((column, index) => (
          <ColumnOverlay
            key={index}
            column={column}
            index={index}
            isHighlighted={index === highlightedIndex}
            onSelect={onSelect}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The outer bars align with the card's content, so their half gaps extend into its padding.
  chart: { marginHorizontal: -barGap / 2, overflow: 'hidden' },
  bars: { position: 'absolute', top: 0, right: 0, bottom: 0, left: barGap / 2 },
  columns: { flexDirection: 'row', height: valueTextHeight + maxBarHeight + axisTextHeight },
  column: { justifyContent: 'flex-end' },
  valueText: { left: -barGap / 2, paddingBottom: spacing.xs },
});
