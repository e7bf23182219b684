import { useSettings } from '@/context/settings';
import { useBackButton } from '@/hooks/app/useBackButton';
import { useKeepAwake } from '@/hooks/app/useKeepAwake';

/** On a kiosk, keeps the display awake and stops Android's back button from leaving the enclosing screen. */
export function useKioskMode(): void {
  const isKiosk = useSettings().mode === 'kiosk';
  useKeepAwake(isKiosk);
  useBackButton(isKiosk, () => undefined);
}
