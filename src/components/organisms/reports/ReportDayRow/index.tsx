import type { ReportDay } from '@/domain/reports/computeEmployeeReport';

import { StyleSheet } from 'react-native';

import {
  Column,
  Row,
  StatusPill,
  TintedCircle,
  Touchable,
  Typography,
} from '@/components/atoms';

import { describeDayTimes } from '@/domain/reports/labels';
import { parseDate } from '@/domain/time/dates';
import {
  formatDate,
  formatDuration,
  formatDurationWithUnits,
} from '@/domain/time/format';
import { formatNumber } from '@/utils/text';

import { listDayPills } from './dayPills';

interface ReportDayRowProps {
  day: ReportDay;
  onPress: () => void;
  title: string;
}

function describeDay({ figures, workDay }: ReportDay): string {
  if (workDay) {
    return describeDayTimes(workDay);
  }
  return `${figures.leaveDays < 1 ? 'Half day' : 'Full day'} · ${formatDurationWithUnits(figures.leaveMin)}`;
}

export function ReportDayRow({ day, onPress, title }: ReportDayRowProps) {
  const { date, figures, workDay } = day;
  const pills = listDayPills(day);
  const tone = pills.at(0)?.tone ?? 'link';
  const description = describeDay(day);
  const hasWorkedTime = workDay !== null && workDay.roundedIn !== null;
  const accessibilityLabel = [
    formatDate(date, 'longWeekdayDate'),
    description,
    ...pills.map(({ label }) => label),
    ...(hasWorkedTime
      ? [`${formatDurationWithUnits(figures.workedMin)} worked`]
      : []),
  ].join(', ');

  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress}>
      <Row style={styles.row}>
        <TintedCircle tone={tone}>
          <Typography
            allowFontScaling={false}
            tone={tone}
            variant="captionStrong"
          >
            {parseDate(date).day}
          </Typography>
        </TintedCircle>
        <Row gap={4} style={styles.description}>
          <Column gap={0} style={styles.lines}>
            <Typography variant="bodyStrong">{title}</Typography>
            <Typography tone="mutedText" variant="caption">
              {description}
            </Typography>
          </Column>
          {pills.map((pill) => (
            <StatusPill key={pill.label} {...pill} />
          ))}
        </Row>
        {hasWorkedTime && (
          <Column gap={0} style={styles.workedTime}>
            <Typography isTabular variant="bodyStrong">
              {formatDuration(figures.workedMin)}
            </Typography>
            <Typography isTabular tone="mutedText" variant="caption">
              {`${formatNumber(figures.workedMin)} min`}
            </Typography>
          </Column>
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  description: { flex: 1, flexWrap: 'wrap' },
  lines: { flexGrow: 1, maxWidth: '100%' },
  row: { paddingVertical: 10 },
  workedTime: { alignItems: 'flex-end' },
});
