import type { LeaveRecords } from '@/domain/leave/leaveRequest';
import type { DateRange } from '@/domain/time/dates';

import { createContext, useContext } from 'react';

export interface CalendarState {
  month: DateRange;
  /** Receives any date of the new month. */
  onMonthChange: (date: string) => void;
  onSelect: (date: string) => void;
  records: LeaveRecords;
  selectedDate: string | null;
  today: string;
}

/** Reaches the day and header components, which the calendar library instantiates. */
export const CalendarContext = createContext<CalendarState | null>(null);

export function useCalendarState(): CalendarState {
  const state = useContext(CalendarContext);
  if (state === null) {
    throw new Error('CalendarContext is null, expected a provider above');
  }
  return state;
}
