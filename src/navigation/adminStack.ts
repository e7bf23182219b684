import type { NavigationState } from '@react-navigation/native';
import type { AdminDestination } from './groups/access';
import type { RouteParams } from './types';

import { CommonActions } from '@react-navigation/native';

export interface AdminRoute {
  name: keyof RouteParams;
  params?: object;
}

interface EntryOptions {
  destination?: AdminDestination;
  hasRecoveryCode: boolean;
}

/** Returns the routes of a new admin session. A missing recovery code is offered before `destination`. */
export function listEntryRoutes({
  destination,
  hasRecoveryCode,
}: EntryOptions): AdminRoute[] {
  const routes: AdminRoute[] = [{ name: 'AdminMenu' }];
  if (!hasRecoveryCode) {
    routes.push({ name: 'RecoveryCode', params: { destination } });
  } else if (destination) {
    routes.push({ name: destination });
  }
  return routes;
}

/** Returns the action that puts `routes` directly above the Punch screen, which stays mounted. */
export function createStackReset(routes: AdminRoute[]) {
  return (state: NavigationState) => {
    const { key, name } = state.routes[0];
    return CommonActions.reset({
      index: routes.length,
      routes: [{ key, name }, ...routes],
    });
  };
}
