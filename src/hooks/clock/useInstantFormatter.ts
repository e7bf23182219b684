import { useServices } from '@/context/services';

import { formatClockTime, formatDate } from '@/domain/time/format';
import { getLocalInstant } from '@/services/clock/localNow';

/** Returns a function that formats an instant as `12 Jan 2027 at 08:53` in the device's time zone. */
export function useInstantFormatter() {
  const { clock } = useServices();
  return (instant: number) => {
    const { date, utcOffsetMin } = getLocalInstant(
      instant,
      clock.getTimeZone(),
    );
    return `${formatDate(date)} at ${formatClockTime(instant, utcOffsetMin)}`;
  };
}
