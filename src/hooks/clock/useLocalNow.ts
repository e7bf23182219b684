import type { LocalInstant } from '@/services/clock/localNow';

import { useMemo, useSyncExternalStore } from 'react';

import { useServices } from '@/context/services';

import { MINUTE_MS } from '@/domain/time/units';
import { getLocalInstant } from '@/services/clock/localNow';

import { subscribeToTicks } from './subscribeToTicks';

/** Returns the start of the current minute, and renders again when the minute or the time zone changes. */
export function useLocalNow(): LocalInstant {
  const { clock } = useServices();
  const timeZone = useSyncExternalStore(subscribeToTicks, () =>
    clock.getTimeZone(),
  );
  const time = useSyncExternalStore(
    subscribeToTicks,
    () => Math.floor(clock.getTime() / MINUTE_MS) * MINUTE_MS,
  );
  return useMemo(() => getLocalInstant(time, timeZone), [time, timeZone]);
}
