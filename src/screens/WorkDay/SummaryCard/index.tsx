import type { WorkDay } from '@/domain/attendance/types';
import type { WorkDayDetail } from '@/services/attendance/loadWorkDayDetail';

import { StyleSheet } from 'react-native';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Column, Row, StatusPill, Typography } from '@/components/atoms';
import { ListCard, ListRow } from '@/components/molecules';

import { computeGapMin } from '@/domain/attendance/computeWorkSpan';
import { formatPunchTime } from '@/domain/attendance/formatPunchTime';
import { formatSpan } from '@/domain/attendance/formatSpan';
import { formatDate, formatDurationWithUnits } from '@/domain/time/format';
import { getLocalDate } from '@/domain/time/localTime';

function describeEndDate(
  { date, outOffsetMin }: WorkDay,
  outTime: number,
): string | undefined {
  const endDate = getLocalDate(outTime, outOffsetMin);
  return endDate === date
    ? undefined
    : `Ends on ${formatDate(endDate, 'shortWeekdayDate')}`;
}

function describeBreakSource(
  day: WorkDay,
  { hasBreakOverride, rules }: WorkDayDetail,
): string {
  const hasGaps = computeGapMin(day.sessions, rules) > 0;
  if (hasBreakOverride) {
    return hasGaps ? 'Set by hand, with time clocked out' : 'Set by hand';
  }
  if (rules.breakRule === null) {
    return hasGaps ? 'Time clocked out' : 'No automatic break';
  }
  return hasGaps ? 'Break rule and time clocked out' : 'From the break rule';
}

function WorkedTime({ day }: { day: WorkDay }) {
  const { date, openPunch, roundedIn, workedMin } = day;
  const title =
    openPunch && roundedIn === null
      ? `In since ${formatPunchTime(openPunch, date)}`
      : formatDurationWithUnits(workedMin);
  return (
    <Row style={styles.total}>
      <Column gap={0} isFlexible>
        <Typography isTabular variant="title">
          {title}
        </Typography>
        <Typography tone="mutedText" variant="caption">
          {openPunch ? 'The running shift counts once it ends' : 'Worked'}
        </Typography>
      </Column>
      {openPunch && <StatusPill label="Working" tone="success" />}
    </Row>
  );
}

export function SummaryCard({
  day,
  detail,
}: {
  day: WorkDay;
  detail: WorkDayDetail;
}) {
  const navigation = useAppNavigation();
  const { date, firstIn, lastOut, roundedIn, roundedOut } = day;
  const { employeeId, rules } = detail;
  const hasSpan =
    firstIn !== null &&
    lastOut !== null &&
    roundedIn !== null &&
    roundedOut !== null;
  return (
    <ListCard>
      <WorkedTime day={day} />
      {hasSpan && (
        <ListRow
          subtitle={describeEndDate(day, lastOut)}
          title="Punched"
          value={formatSpan(day, firstIn, lastOut)}
        />
      )}
      {hasSpan && rules.roundUnitMin > 1 && (
        <ListRow
          subtitle={`To ${rules.roundUnitMin} minutes`}
          title="Rounded"
          value={formatSpan(day, roundedIn, roundedOut)}
        />
      )}
      {hasSpan && (
        <ListRow
          onPress={() => navigation.navigate('BreakForm', { date, employeeId })}
          subtitle={describeBreakSource(day, detail)}
          title="Break"
          value={`${day.breakMin} min`}
          valueTone="link"
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  total: { paddingVertical: 14 },
});
