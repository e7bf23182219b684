import { useIsMutating } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useIdleTimeout } from '@/hooks/access/useIdleTimeout';
import { useIsAppActive } from '@/hooks/app/useIsAppActive';
import { useAppDispatch, useAppSelector } from '@/store';
import { lockAdminSession } from '@/store/adminSession';

import { getSessionTimeoutMs } from '@/domain/access/sessionTimeout';

/** Mounted while the admin session is unlocked. Locks it when it is idle or the app moves to the background. */
export function AdminSessionGuard() {
  const dispatch = useAppDispatch();
  const isAppActive = useIsAppActive();
  const isMutationRunning = useIsMutating() > 0;
  const isSystemDialogOpen = useAppSelector(
    (state) => state.adminSession.isSystemDialogOpen,
  );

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
