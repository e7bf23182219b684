import type { TonedIcon } from '@/components/organisms/attendance/appearance';
import type { DayFlag } from '@/domain/attendance/types';
import type { Employee } from '@/domain/employees/types';
import type { useAppNavigation } from '@/navigation/useAppNavigation';
import type {
  Dashboard,
  FlagSummary,
  OverdueBackup,
} from '@/services/dashboard/loadDashboard';
import type { ExpiringLeave } from '@/services/dashboard/loadExpiringLeave';

import Archive from 'lucide-react-native/icons/archive';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import KeyRound from 'lucide-react-native/icons/key-round';
import ScanFace from 'lucide-react-native/icons/scan-face';
import UserX from 'lucide-react-native/icons/user-x';

import { FLAG_ICONS } from '@/components/organisms/attendance/appearance';

import { formatDate } from '@/domain/time/format';
import { formatCount } from '@/utils/text';

interface AttentionItem extends TonedIcon {
  openFix: (navigation: ReturnType<typeof useAppNavigation>) => void;
  subtitle: string;
  title: string;
}

const FLAG_TEXTS: Record<
  DayFlag,
  { advice: string; plural: string; singular: string }
> = {
  clock_change: {
    advice: 'Check that the times are right',
    plural: 'days with a clock change',
    singular: 'day with a clock change',
  },
  long_span: {
    advice: 'A clock-out may be late',
    plural: 'shifts over 16 hours',
    singular: 'shift over 16 hours',
  },
  missing_in: {
    advice: 'Fix them before you run payroll',
    plural: 'missing clock-ins',
    singular: 'missing clock-in',
  },
  missing_out: {
    advice: 'Fix them before you run payroll',
    plural: 'missing clock-outs',
    singular: 'missing clock-out',
  },
  on_leave: {
    advice: 'Both work and leave are counted',
    plural: 'leave days with punches',
    singular: 'leave day with punches',
  },
  repeated_punch: {
    advice: 'Check which one is right',
    plural: 'repeated punches',
    singular: 'repeated punch',
  },
};

const FACE_KEY_ITEM: AttentionItem = {
  icon: KeyRound,
  openFix: (navigation) => navigation.navigate('FaceSettings'),
  subtitle: 'QR cards and PINs still work',
  title: 'Face data can’t be read',
  tone: 'danger',
};

/** Returns `Hana Sato` or `Hana Sato and 2 others`. */
function formatNames([first, ...others]: Employee[]): string {
  return others.length === 0
    ? first.name
    : `${first.name} and ${formatCount(others.length, 'other')}`;
}

function buildFlagItem({
  date,
  dayCount,
  employeeId,
  employeeName,
  flag,
}: FlagSummary): AttentionItem {
  const { advice, plural, singular } = FLAG_TEXTS[flag];
  const isSingle = dayCount === 1;
  return {
    ...FLAG_ICONS[flag],
    openFix: (navigation) =>
      isSingle
        ? navigation.navigate('WorkDay', { date, employeeId })
        : navigation.navigate('PunchLog', { flags: [flag] }),
    subtitle: isSingle
      ? `${employeeName} · ${formatDate(date, 'shortWeekdayDate')}`
      : advice,
    title: formatCount(dayCount, singular, plural),
  };
}

function buildNoMethodItem(employees: Employee[]): AttentionItem {
  return {
    icon: UserX,
    openFix: (navigation) =>
      employees.length === 1
        ? navigation.navigate('EmployeeDetail', { employeeId: employees[0].id })
        : navigation.navigate('AttentionList', { topic: 'noMethod' }),
    subtitle: formatNames(employees),
    title: `${formatCount(employees.length, 'person', 'people')} can’t punch yet`,
    tone: 'danger',
  };
}

function buildExpiringLeaveItem(expiries: ExpiringLeave[]): AttentionItem {
  const employees = expiries.map(({ employee }) => employee);
  return {
    icon: CalendarClock,
    openFix: (navigation) =>
      employees.length === 1
        ? navigation.navigate('EmployeeLeave', { employeeId: employees[0].id })
        : navigation.navigate('AttentionList', { topic: 'expiringLeave' }),
    subtitle: formatNames(employees),
    title: 'Leave about to expire',
    tone: 'warning',
  };
}

function buildBackupItem({
  ageDayCount,
  hasBackup,
}: OverdueBackup): AttentionItem {
  return {
    icon: Archive,
    openFix: (navigation) => navigation.navigate('Backup'),
    subtitle: 'Your data is only on this device',
    title: hasBackup
      ? `Last backup ${formatCount(ageDayCount, 'day')} ago`
      : 'No backup yet',
    tone: 'warning',
  };
}

function buildNoFaceItem(employees: Employee[]): AttentionItem {
  return {
    icon: ScanFace,
    openFix: (navigation) =>
      employees.length === 1
        ? navigation.navigate('FaceEnrolment', { employeeId: employees[0].id })
        : navigation.navigate('TeamEnrolment'),
    subtitle: `${formatNames(employees)} · optional`,
    title: `${formatCount(employees.length, 'face')} not enrolled`,
    tone: 'link',
  };
}

/** Returns what prevents the all-clear state, the most serious first. */
export function listProblems(dashboard: Dashboard): AttentionItem[] {
  const { employeesWithoutMethod, expiringLeave, overdueBackup } = dashboard;
  const items = dashboard.isFaceKeyUsable ? [] : [FACE_KEY_ITEM];
  if (employeesWithoutMethod.length > 0) {
    items.push(buildNoMethodItem(employeesWithoutMethod));
  }
  items.push(...dashboard.flagSummaries.map(buildFlagItem));
  if (expiringLeave.length > 0) {
    items.push(buildExpiringLeaveItem(expiringLeave));
  }
  if (overdueBackup) {
    items.push(buildBackupItem(overdueBackup));
  }
  return items;
}

/** An employee may decline face enrolment, so it never prevents the all-clear state. */
export function listSuggestions({
  employeesWithoutFace,
}: Dashboard): AttentionItem[] {
  return employeesWithoutFace.length > 0
    ? [buildNoFaceItem(employeesWithoutFace)]
    : [];
}
