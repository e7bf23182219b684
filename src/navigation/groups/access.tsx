import { AboutScreen } from '@/screens/About';
import { AdminGateScreen } from '@/screens/AdminGate';
import { AdminPinChangeScreen } from '@/screens/AdminPinChange';
import { AdminPinResetScreen } from '@/screens/AdminPinReset';
import { AdminRecoveryScreen } from '@/screens/AdminRecovery';
import { FaceSettingsScreen } from '@/screens/FaceSettings';
import { LeaveDayRulesScreen } from '@/screens/LeaveDayRules';
import { ModeSettingsScreen } from '@/screens/ModeSettings';
import { OvertimeRulesScreen } from '@/screens/OvertimeRules';
import { RecoveryCodeScreen } from '@/screens/RecoveryCode';
import { RecoveryCodeRenewalScreen } from '@/screens/RecoveryCodeRenewal';
import { RoundingRulesScreen } from '@/screens/RoundingRules';
import { RuleHistoryScreen } from '@/screens/RuleHistory';
import { SettingsScreen } from '@/screens/Settings';
import { SetupScreen } from '@/screens/Setup';
import { ThemeSettingsScreen } from '@/screens/ThemeSettings';
import { WorkplaceSettingsScreen } from '@/screens/WorkplaceSettings';

import { Stack } from '../Stack';

/** Opens above the Admin menu once the gate is passed. */
export type AdminDestination = 'EmployeeForm' | 'FaceSettings';

/** The screens that a row of Settings opens. */
export type SettingsRouteName =
  | 'About'
  | 'AdminPinChange'
  | 'FaceSettings'
  | 'LeaveDayRules'
  | 'ModeSettings'
  | 'OvertimeRules'
  | 'RecoveryCodeRenewal'
  | 'RoundingRules'
  | 'RuleHistory'
  | 'ThemeSettings'
  | 'WorkplaceSettings';

type EntryParams = { destination?: AdminDestination } | undefined;

export type AccessRoutes = Record<SettingsRouteName, undefined> & {
  AdminGate: EntryParams;
  AdminPinReset: EntryParams;
  AdminRecovery: EntryParams;
  RecoveryCode: EntryParams;
  Settings: undefined;
  Setup: undefined;
};

export const accessScreens = {
  admin: (
    <>
      <Stack.Screen component={AboutScreen} name="About" />
      <Stack.Screen component={AdminPinChangeScreen} name="AdminPinChange" />
      <Stack.Screen component={AdminPinResetScreen} name="AdminPinReset" />
      <Stack.Screen component={FaceSettingsScreen} name="FaceSettings" />
      <Stack.Screen component={LeaveDayRulesScreen} name="LeaveDayRules" />
      <Stack.Screen component={ModeSettingsScreen} name="ModeSettings" />
      <Stack.Screen component={OvertimeRulesScreen} name="OvertimeRules" />
      <Stack.Screen component={RecoveryCodeScreen} name="RecoveryCode" />
      <Stack.Screen
        component={RecoveryCodeRenewalScreen}
        name="RecoveryCodeRenewal"
      />
      <Stack.Screen component={RoundingRulesScreen} name="RoundingRules" />
      <Stack.Screen component={RuleHistoryScreen} name="RuleHistory" />
      <Stack.Screen component={SettingsScreen} name="Settings" />
      <Stack.Screen component={ThemeSettingsScreen} name="ThemeSettings" />
      <Stack.Screen
        component={WorkplaceSettingsScreen}
        name="WorkplaceSettings"
      />
    </>
  ),
  public: (
    <>
      <Stack.Screen component={AdminGateScreen} name="AdminGate" />
      <Stack.Screen component={AdminRecoveryScreen} name="AdminRecovery" />
    </>
  ),
  setup: <Stack.Screen component={SetupScreen} name="Setup" />,
};
