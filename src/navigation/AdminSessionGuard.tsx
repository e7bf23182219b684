import { useIsMutating } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/context/services';
import { useSettings } from '@/context/settings';
import { useIdleTimeout } from '@/hooks/access/useIdleTimeout';
import { useIsAppActive } from '@/hooks/app/useIsAppActive';
import { useAppDispatch, useAppSelector } from '@/store';
import { lockAdminSession } from '@/store/adminSession';

import { getSessionTimeoutMs } from '@/domain/access/sessionTimeout';

/** The display's own timeout would move the app to the background. A kiosk is always awake. */
function useKeepPersonalDeviceAwake(isEnabled: boolean): void {
  const { setKeepAwake } = useServices();
  const isPersonal = useSettings().mode === 'personal';
  useEffect(() => {
    if (!isEnabled || !isPersonal) {
      return undefined;
    }
    setKeepAwake(true);
    return () => setKeepAwake(false);
  }, [isEnabled, isPersonal, setKeepAwake]);
}

/** Mounted while the admin session is unlocked. Locks it when it is idle or the app moves to the background. */
export function AdminSessionGuard() {
  const dispatch = useAppDispatch();
  const isAppActive = useIsAppActive();
  const isMutationRunning = useIsMutating() > 0;
  const isSystemDialogOpen = useAppSelector(
    (state) => state.adminSession.isSystemDialogOpen,
  );

  useKeepPersonalDeviceAwake(isMutationRunning);
  useIdleTimeout(
    getSessionTimeoutMs({ isMutationRunning, isSystemDialogOpen }),
    () => dispatch(lockAdminSession()),
  );

  // Only the transition locks: Android delivers a dialog's result before the app is active again.
  const handleBackground = useEffectEvent(() => {
    if (!isSystemDialogOpen) {
      dispatch(lockAdminSession());
    }
  });
  useEffect(() => {
    if (!isAppActive) {
      handleBackground();
    }
  }, [isAppActive]);

  return null;
}
