import type { PunchType } from '@/domain/attendance/types';
import type { Employee } from '@/domain/employees/types';

import Grip from 'lucide-react-native/icons/grip';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/context/services';
import { useIsCompactHeight } from '@/hooks/app/useIsCompactHeight';
import { useTimeout } from '@/hooks/clock/useTimeout';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { QUESTION_TIMEOUT_MS } from '@/store/punchFlow/timeouts';

import {
  Avatar,
  Button,
  Column,
  LiveText,
  Typography,
} from '@/components/atoms';
import { StateMessage } from '@/components/molecules';
import { VerifyPinPad } from '@/components/organisms';
import { PunchButtons } from '@/components/organisms/punch/PunchButtons';

import { MIN_EMPLOYEE_PIN_LENGTH } from '@/domain/settings/pins';
import { verifyEmployeePin } from '@/services/punch/verifyEmployeePin';

interface EmployeePinEntryProps {
  employee: Employee;
  onPunch: (type: PunchType) => void;
  /** Without it, the employee chooses after entering their PIN. */
  type?: PunchType;
}

function NoPinMessage({ name }: { name: string }) {
  const navigation = useAppNavigation();
  return (
    <StateMessage
      icon={Grip}
      message={`Ask your manager to set a PIN for ${name}. Until then, use your face or QR card.`}
      title="You don’t have a PIN yet"
    >
      <Button
        label="Back to the clock"
        onPress={() => navigation.popToTop()}
        variant="secondary"
      />
    </StateMessage>
  );
}

/** Centred, so that no button appears under the finger that pressed the keypad's confirm key. */
function TypeChoice({ employee, onPunch }: EmployeePinEntryProps) {
  const navigation = useAppNavigation();
  useTimeout(QUESTION_TIMEOUT_MS, () => navigation.popToTop());
  return (
    <Column gap={24} style={styles.choice}>
      <Column gap={8} isCentered>
        <Avatar name={employee.name} size={72} tone="success" />
        <Typography isCentered variant="heading">
          {employee.name}
        </Typography>
        <LiveText isCentered tone="mutedText">
          Are you clocking in or out?
        </LiveText>
      </Column>
      <PunchButtons onPress={onPunch} />
    </Column>
  );
}

export function EmployeePinEntry({
  employee,
  onPunch,
  type,
}: EmployeePinEntryProps) {
  const services = useServices();
  const isCompact = useIsCompactHeight();
  const [isVerified, setIsVerified] = useState(false);

  if (employee.pinHash === null) {
    return <NoPinMessage name={employee.name} />;
  }
  if (isVerified) {
    return <TypeChoice employee={employee} onPunch={onPunch} />;
  }
  return (
    <VerifyPinPad
      emblem={!isCompact && <Avatar name={employee.name} size={72} />}
      minLength={MIN_EMPLOYEE_PIN_LENGTH}
      onAccepted={() => (type ? onPunch(type) : setIsVerified(true))}
      prompt="Enter your PIN"
      subject={`employee:${employee.id}`}
      title={employee.name}
      verifyPin={(pin) => verifyEmployeePin(services, employee, pin)}
    />
  );
}

const styles = StyleSheet.create({
  choice: { flexGrow: 1, justifyContent: 'center' },
});
