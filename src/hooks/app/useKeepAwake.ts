import { useEffect } from 'react';

import { useServices } from '@/context/services';

/** Keeps the display on while `isEnabled`. At most one caller may be enabled at a time. */
export function useKeepAwake(isEnabled: boolean): void {
  const { setKeepAwake } = useServices();

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    setKeepAwake(true);
    return () => setKeepAwake(false);
  }, [isEnabled, setKeepAwake]);
}
