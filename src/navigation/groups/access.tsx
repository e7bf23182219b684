import { AdminGateScreen } from '@/screens/AdminGate';
import { AdminPinChangeScreen } from '@/screens/AdminPinChange';
import { AdminPinResetScreen } from '@/screens/AdminPinReset';
import { AdminRecoveryScreen } from '@/screens/AdminRecovery';
import { RecoveryCodeScreen } from '@/screens/RecoveryCode';
import { RecoveryCodeRenewalScreen } from '@/screens/RecoveryCodeRenewal';

import { Stack } from '../Stack';

/** Opens above the Admin menu once the gate is passed. */
export type AdminDestination = 'EmployeeForm' | 'FaceSettings';

type EntryParams = { destination?: AdminDestination } | undefined;

export type AccessRoutes = {
  AdminGate: EntryParams;
  AdminPinChange: undefined;
  AdminPinReset: EntryParams;
  AdminRecovery: EntryParams;
  FaceSettings: undefined;
  RecoveryCode: EntryParams;
  RecoveryCodeRenewal: undefined;
  Settings: undefined;
  Setup: undefined;
};

export const accessScreens = {
  admin: (
    <>
      <Stack.Screen component={AdminPinChangeScreen} name="AdminPinChange" />
      <Stack.Screen component={AdminPinResetScreen} name="AdminPinReset" />
      <Stack.Screen component={RecoveryCodeScreen} name="RecoveryCode" />
      <Stack.Screen
        component={RecoveryCodeRenewalScreen}
        name="RecoveryCodeRenewal"
      />
    </>
  ),
  public: (
    <>
      <Stack.Screen component={AdminGateScreen} name="AdminGate" />
      <Stack.Screen component={AdminRecoveryScreen} name="AdminRecovery" />
    </>
  ),
  setup: null,
};
