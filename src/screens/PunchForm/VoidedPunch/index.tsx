import type { Punch } from '@/domain/attendance/types';

import Ban from 'lucide-react-native/icons/ban';

import { Notice } from '@/components/molecules';
import { EmployeeHeading } from '@/components/organisms/attendance/EmployeeHeading';
import { ScreenLayout } from '@/components/templates';

import { describePunch } from '../describePunch';
import { PunchHistory } from '../PunchHistory';

export function VoidedPunch({ punch }: { punch: Punch }) {
  return (
    <ScreenLayout title="Voided punch">
      <EmployeeHeading
        employeeId={punch.employeeId}
        subtitle={describePunch(punch)}
      />
      <Notice
        icon={Ban}
        message="This punch doesn’t count towards hours. If it was voided by mistake, add it again as a new punch."
      />
      <PunchHistory punch={punch} />
    </ScreenLayout>
  );
}
