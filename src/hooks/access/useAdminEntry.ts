import type { AdminRoute } from '@/navigation/adminStack';

import { useEffect, useState } from 'react';

import { createStackReset } from '@/navigation/adminStack';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/store';
import { selectIsUnlocked, unlockAdminSession } from '@/store/adminSession';

/** Returns a function that unlocks the admin session and replaces the gate with `routes`. */
export function useAdminEntry(): (routes: AdminRoute[]) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const [pendingRoutes, setPendingRoutes] = useState<AdminRoute[] | null>(null);

  // The navigator has admin routes only after it has rendered the unlocked session.
  useEffect(() => {
    if (isUnlocked && pendingRoutes) {
      navigation.dispatch(createStackReset(pendingRoutes));
    }
  }, [isUnlocked, navigation, pendingRoutes]);

  return function enterAdminArea(routes) {
    // The user can leave the gate while the secret is being verified.
    if (navigation.isFocused()) {
      setPendingRoutes(routes);
      dispatch(unlockAdminSession());
    }
  };
}
