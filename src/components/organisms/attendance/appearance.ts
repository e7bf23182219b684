import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '@/assets/theme';
import type { StatusPillProps } from '@/components/atoms';
import type { DayFlag, PunchType } from '@/domain/attendance/types';
import type { TodayGroup } from '@/services/dashboard/loadTodayBoard';

import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';

import { DAY_FLAG_LABELS } from '@/domain/attendance/labels';

export interface TonedIcon {
  icon: LucideIcon;
  tone: Tone;
}

export const FLAG_ICONS: Record<DayFlag, TonedIcon> = {
  clock_change: { icon: RotateCcwClock, tone: 'warning' },
  long_span: { icon: Hourglass, tone: 'warning' },
  missing_in: { icon: ClockAlert, tone: 'danger' },
  missing_out: { icon: ClockAlert, tone: 'danger' },
  on_leave: { icon: CalendarX, tone: 'warning' },
  repeated_punch: { icon: Repeat, tone: 'warning' },
};

export const PUNCH_TYPE_ICONS: Record<PunchType, TonedIcon> = {
  in: { icon: LogIn, tone: 'success' },
  out: { icon: LogOut, tone: 'link' },
};

export const TODAY_GROUPS: { label: string; tone: Tone; value: TodayGroup }[] =
  [
    { label: 'In now', tone: 'success', value: 'working' },
    { label: 'Finished', tone: 'link', value: 'finished' },
    { label: 'On leave', tone: 'warning', value: 'leave' },
    { label: 'Not in', tone: 'text', value: 'absent' },
  ];

export function getFlagPill(
  flag: DayFlag,
  isChecked: boolean,
): StatusPillProps {
  const label = DAY_FLAG_LABELS[flag];
  return isChecked
    ? { label: `${label} · checked`, tone: 'mutedText' }
    : { label, tone: 'danger' };
}
