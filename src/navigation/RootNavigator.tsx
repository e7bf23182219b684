import { NavigationContainer } from '@react-navigation/native';

import { useIsSetUp, useSettings } from '@/context/settings';
import { useTheme } from '@/context/theme';
import { useAppSelector } from '@/store';

import { accessScreens } from './groups/access';
import { attendanceScreens } from './groups/attendance';
import { backupScreens } from './groups/backup';
import { employeeScreens } from './groups/employees';
import { leaveScreens } from './groups/leave';
import { punchScreens } from './groups/punch';
import { reportScreens } from './groups/reports';
import { Stack } from './Stack';

/** Admin screens exist only while the session is unlocked, so no gesture can reach them otherwise. */
export function RootNavigator() {
  const { colors } = useTheme();
  const isSetUp = useIsSetUp();
  const isPersonal = useSettings().mode === 'personal';
  const isUnlocked = useAppSelector((state) => state.adminSession.isUnlocked);

  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          contentStyle: { backgroundColor: colors.background },
          headerShown: false,
        }}
      >
        {isSetUp ? (
          <>
            {punchScreens.public}
            {accessScreens.public}
          </>
        ) : (
          <>
            {accessScreens.setup}
            {backupScreens.setup}
          </>
        )}
        {isPersonal && (
          <>
            {leaveScreens.personal}
            {reportScreens.personal}
          </>
        )}
        {isUnlocked && (
          <>
            {accessScreens.admin}
            {attendanceScreens.admin}
            {backupScreens.admin}
            {employeeScreens.admin}
            {leaveScreens.admin}
            {punchScreens.admin}
            {reportScreens.admin}
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
