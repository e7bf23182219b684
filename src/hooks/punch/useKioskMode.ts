import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/context/services';
import { useSettings } from '@/context/settings';
import { useBackButton } from '@/hooks/app/useBackButton';

/** On a kiosk, keeps the display awake and stops Android's back button from leaving the enclosing screen. */
export function useKioskMode(): void {
  const { setKeepAwake } = useServices();
  const isKiosk = useSettings().mode === 'kiosk';
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isKiosk) {
      return undefined;
    }
    setKeepAwake(true);
    return () => setKeepAwake(false);
  }, [isKiosk, setKeepAwake]);

  useBackButton(isKiosk && isFocused, () => undefined);
}
