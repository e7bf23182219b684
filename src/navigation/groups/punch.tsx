import type { PunchType } from '@/domain/attendance/types';

import { FaceEnrolmentScreen } from '@/screens/FaceEnrolment';
import { PinPunchScreen } from '@/screens/PinPunch';
import { PunchScreen } from '@/screens/Punch';
import { QrPunchScreen } from '@/screens/QrPunch';
import { TeamEnrolmentScreen } from '@/screens/TeamEnrolment';

import { TRANSITION_MS } from '@/assets/theme';

import { Stack } from '../Stack';

/** `type` is set when the employee has already chosen Clock In or Clock Out. */
type PunchMethodParams = { type?: PunchType };

export type PunchRoutes = {
  FaceEnrolment: { employeeId: string };
  PinPunch: PunchMethodParams;
  Punch: undefined;
  QrPunch: PunchMethodParams;
  /** Steps through every active employee who has no face. */
  TeamEnrolment: undefined;
};

export const punchScreens = {
  admin: (
    <>
      <Stack.Screen component={FaceEnrolmentScreen} name="FaceEnrolment" />
      <Stack.Screen component={TeamEnrolmentScreen} name="TeamEnrolment" />
    </>
  ),
  public: (
    <Stack.Group
      screenOptions={{ animation: 'fade', animationDuration: TRANSITION_MS }}
    >
      <Stack.Screen component={PunchScreen} name="Punch" />
      <Stack.Screen component={PinPunchScreen} name="PinPunch" />
      <Stack.Screen component={QrPunchScreen} name="QrPunch" />
    </Stack.Group>
  ),
};
