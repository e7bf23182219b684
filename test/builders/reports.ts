import { addDays } from '@/domain/time/dates';

/** Returns the same shift on `dayCount` consecutive dates, in the notation of `parsePunches`. */
export function buildShiftDescriptions(
  startDate: string,
  dayCount: number,
  inTime: string,
  outTime: string,
): string[] {
  return Array.from({ length: dayCount }, (_, index) =>
    addDays(startDate, index),
  ).flatMap((date) => [`in ${date} ${inTime}`, `out ${date} ${outTime}`]);
}

/** Inserts a punch each second from 4 January 2027. Its parameters are the punch count and the employee id. */
export const PUNCH_SERIES_SQL = `
  INSERT INTO punches (employeeId, type, rawTime, utcOffsetMin, method, deviceMode)
  WITH RECURSIVE series (number) AS (
    SELECT 1 UNION ALL SELECT number + 1 FROM series WHERE number < ?
  )
  SELECT ?, 'in', (unixepoch('2027-01-04') + number) * 1000, 0, 'pin', 'kiosk'
  FROM series`;
