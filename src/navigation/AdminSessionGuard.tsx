import { useIsMutating, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { useSettings } from '@/context/settings';
import { useIdleTimeout } from '@/hooks/access/useIdleTimeout';
import { useKeepAwake } from '@/hooks/app/useKeepAwake';
import { useAppDispatch, useAppSelector } from '@/store';
import { lockAdminSession } from '@/store/adminSession';

import { getSessionTimeoutMs } from '@/domain/access/sessionTimeout';
import { useIsAppActive } from '@/platform/useIsAppActive';

/** Ignores the mutations of earlier sessions: a system dialog that never reports its result stays pending. */
function useIsMutationRunning(): boolean {
  const mutationCache = useQueryClient().getMutationCache();
  const [earlierMutations] = useState(() => mutationCache.getAll());
  const runningCount = useIsMutating({
    predicate: (mutation) => !earlierMutations.includes(mutation),
  });
  return runningCount > 0;
}

/** Mounted while the admin session is unlocked. Locks it when it is idle or the app moves to the background. */
export function AdminSessionGuard() {
  const dispatch = useAppDispatch();
  const isAppActive = useIsAppActive();
  const isMutationRunning = useIsMutationRunning();
  const isPersonal = useSettings().mode === 'personal';
  const isSystemDialogOpen = useAppSelector(
    (state) => state.adminSession.isSystemDialogOpen,
  );

  // The display's own timeout would move the app to the background. A kiosk is always awake.
  useKeepAwake(isPersonal && isMutationRunning);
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
