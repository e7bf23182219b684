import { NavigationContainer } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useIsSetUp, useSettings } from '@/context/settings';
import { reportUserActivity } from '@/hooks/access/userActivity';
import { useAppDispatch, useAppSelector } from '@/store';
import { lockAdminSession, selectIsUnlocked } from '@/store/adminSession';

import { PortalHost } from '@/components/organisms';

import { AdminSessionGuard } from './AdminSessionGuard';
import { accessScreens } from './groups/access';
import { attendanceScreens } from './groups/attendance';
import { backupScreens } from './groups/backup';
import { employeeScreens } from './groups/employees';
import { leaveScreens } from './groups/leave';
import { punchScreens } from './groups/punch';
import { reportScreens } from './groups/reports';
import { Stack } from './Stack';
import { useScreenOptions } from './useScreenOptions';

/** Admin screens exist only while the session is unlocked, so no gesture can reach them otherwise. */
function RootStack() {
  const dispatch = useAppDispatch();
  const screenOptions = useScreenOptions();
  const isSetUp = useIsSetUp();
  const isPersonal = useSettings().mode === 'personal';
  const isUnlocked = useAppSelector(selectIsUnlocked);

  // Every way out of the admin area ends on the Punch screen.
  function handleFocus(routeName: string) {
    if (routeName === 'Punch') {
      dispatch(lockAdminSession());
    }
  }

  return (
    <Stack.Navigator
      screenLayout={({ children }) => <PortalHost>{children}</PortalHost>}
      screenListeners={({ route }) => ({
        focus: () => handleFocus(route.name),
      })}
      screenOptions={screenOptions}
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
  );
}

export function RootNavigator() {
  const isUnlocked = useAppSelector(selectIsUnlocked);
  return (
    <View
      onPointerDown={reportUserActivity}
      onTouchStart={reportUserActivity}
      style={styles.root}
    >
      <NavigationContainer documentTitle={{ enabled: false }}>
        <RootStack />
      </NavigationContainer>
      {isUnlocked && <AdminSessionGuard />}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
