import type { ScreenProps } from '@/navigation/types';

import { useWorkDayDetail } from '@/hooks/attendance/useWorkDayDetail';
import { useLocalNow } from '@/hooks/clock/useLocalNow';
import { useEmployee } from '@/hooks/employees/useEmployees';

import { PeriodStepper } from '@/components/molecules';
import { QueryContent } from '@/components/organisms';
import { ScreenLayout } from '@/components/templates';

import { addDays } from '@/domain/time/dates';
import { formatDayHeading } from '@/domain/time/format';

import { CheckControl } from './CheckControl';
import { DayContent } from './DayContent';

export function WorkDayScreen({ navigation, route }: ScreenProps<'WorkDay'>) {
  const { date, employeeId } = route.params;
  const today = useLocalNow().date;
  const { data: employee } = useEmployee(employeeId);
  const query = useWorkDayDetail({ date, employeeId });
  const day = query.isSuccess ? query.data.day : null;
  return (
    <ScreenLayout
      footer={
        day &&
        day.flags.length > 0 && (
          <CheckControl day={day} employeeId={employeeId} />
        )
      }
      title={employee?.name ?? 'Work day'}
    >
      <PeriodStepper
        label={formatDayHeading(date, today)}
        onStep={(step) => navigation.setParams({ date: addDays(date, step) })}
        unitName="day"
      />
      <QueryContent query={query}>
        {(detail) => <DayContent detail={detail} today={today} />}
      </QueryContent>
    </ScreenLayout>
  );
}
