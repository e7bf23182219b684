import type { BreakOverride } from '@/domain/attendance/types';
import type { WorkDayDetail } from '@/services/attendance/loadWorkDayDetail';

import CalendarDays from 'lucide-react-native/icons/calendar-days';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Button } from '@/components/atoms';
import { StateMessage } from '@/components/molecules';
import { CorrectionHistory } from '@/components/organisms/attendance/CorrectionHistory';

import { FlagCard } from '../FlagCard';
import { PunchList } from '../PunchList';
import { SummaryCard } from '../SummaryCard';

function describeOverride({ breakMin, oldBreakMin }: BreakOverride): string {
  const newBreak = breakMin === null ? 'the usual break' : `${breakMin} min`;
  return `From ${oldBreakMin} min to ${newBreak}`;
}

function describeEmptyDay(leaveDays: number): string {
  if (leaveDays === 0) {
    return 'No shift started on this day.';
  }
  return `A ${leaveDays < 1 ? 'half' : 'full'} day of leave is booked.`;
}

export function DayContent({
  detail,
  today,
}: {
  detail: WorkDayDetail;
  today: string;
}) {
  const navigation = useAppNavigation();
  const { breakOverrides, date, day, employeeId, entries, leaveDays } = detail;

  function openPunchForm() {
    navigation.navigate(
      'PunchForm',
      day?.openPunch ? { counterpart: day.openPunch } : { date, employeeId },
    );
  }

  if (entries.length === 0) {
    return (
      <StateMessage
        icon={CalendarDays}
        message={describeEmptyDay(leaveDays)}
        title="No punches"
      >
        {date <= today && (
          <Button label="Add a punch" onPress={openPunchForm} />
        )}
      </StateMessage>
    );
  }
  return (
    <>
      {entries.flatMap((entry) =>
        entry.flags.map((flag) => (
          <FlagCard
            detail={detail}
            entry={entry}
            flag={flag}
            key={`${flag}:${entry.punch.id}`}
          />
        )),
      )}
      {day && <SummaryCard day={day} detail={detail} />}
      <PunchList entries={entries} onAddPunch={openPunchForm} />
      {breakOverrides.length > 0 && (
        <CorrectionHistory
          items={breakOverrides.map((override) => ({
            ...override,
            description: describeOverride(override),
          }))}
          title="Break history"
        />
      )}
    </>
  );
}
