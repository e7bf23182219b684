import type { ChartBar } from '@/domain/reports/chart';
import type { DateFigures } from '@/domain/reports/overview';
import type { DateRange } from '@/domain/time/dates';

import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/theme';

import { Column, Row, Typography } from '@/components/atoms';

import { buildChart } from '@/domain/reports/chart';
import {
  formatDateRange,
  formatDuration,
  formatDurationWithUnits,
} from '@/domain/time/format';

import { ChartAxis } from '../ChartAxis';

const BAR_AREA_HEIGHT = 72;
const MIN_SEGMENT_HEIGHT = 3;
const SEGMENT_GAP = 2;

function describeBar({ figures, range }: ChartBar): string {
  const workedText = `${formatDateRange(range)}: ${formatDurationWithUnits(figures.workedMin)} worked`;
  return figures.leaveMin === 0
    ? workedText
    : `${workedText}, ${formatDurationWithUnits(figures.leaveMin)} leave`;
}

function Segment({ color, fraction }: { color: string; fraction: number }) {
  const height = Math.max(MIN_SEGMENT_HEIGHT, fraction * BAR_AREA_HEIGHT);
  return <View style={[styles.segment, { backgroundColor: color, height }]} />;
}

function Bar({ bar, peakMin }: { bar: ChartBar; peakMin: number }) {
  const { colors } = useTheme();
  const { leaveMin, paidMin, workedMin } = bar.figures;
  if (paidMin === 0) {
    return (
      <View style={styles.bar}>
        <Segment color={colors.outline} fraction={0} />
      </View>
    );
  }
  return (
    <View
      accessible
      aria-label={describeBar(bar)}
      role="img"
      style={styles.bar}
    >
      {leaveMin > 0 && (
        <Segment color={colors.warning} fraction={leaveMin / peakMin} />
      )}
      {workedMin > 0 && (
        <Segment color={colors.accent} fraction={workedMin / peakMin} />
      )}
    </View>
  );
}

function LegendItem({ color, label }: { color: string; label: string }) {
  return (
    <Row gap={4}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <Typography tone="mutedText" variant="caption">
        {label}
      </Typography>
    </Row>
  );
}

interface HoursChartProps {
  dates: DateFigures[];
  range: DateRange;
}

/** Worked time with leave stacked on it. Screen readers step through the bars that are not empty. */
export function HoursChart({ dates, range }: HoursChartProps) {
  const { colors } = useTheme();
  const { bars, unit } = useMemo(
    () => buildChart(dates, range),
    [dates, range],
  );
  const peakMin = Math.max(...bars.map(({ figures }) => figures.paidMin));
  return (
    <Column gap={4}>
      <View aria-label={`Hours per ${unit}`} role="group" style={styles.bars}>
        {bars.map((bar) => (
          <Bar bar={bar} key={bar.range.startDate} peakMin={peakMin} />
        ))}
      </View>
      <ChartAxis bars={bars} />
      <Row gap={8} style={styles.legend}>
        <Row aria-hidden>
          <LegendItem color={colors.accent} label="Worked" />
          <LegendItem color={colors.warning} label="Leave" />
        </Row>
        <Typography isTabular tone="mutedText" variant="caption">
          {`Peak ${unit} ${formatDuration(peakMin)}`}
        </Typography>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flex: 1,
    gap: SEGMENT_GAP,
    justifyContent: 'flex-end',
  },
  bars: {
    flexDirection: 'row',
    height: BAR_AREA_HEIGHT + SEGMENT_GAP + MIN_SEGMENT_HEIGHT,
  },
  legend: { flexWrap: 'wrap', justifyContent: 'space-between' },
  segment: { borderRadius: 3, maxWidth: 32, width: '72%' },
  swatch: { borderRadius: 2, height: 8, width: 8 },
});
