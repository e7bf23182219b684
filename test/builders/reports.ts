import { addDays } from '@/domain/time/dates';

/** Returns the same shift on `dayCount` consecutive dates, in the notation of `parsePunches`. */
export function describeShifts(
  startDate: string,
  dayCount: number,
  inTime: string,
  outTime: string,
): string[] {
  return Array.from({ length: dayCount }, (_, index) =>
    addDays(startDate, index),
  ).flatMap((date) => [`in ${date} ${inTime}`, `out ${date} ${outTime}`]);
}
