import type { ScreenProps } from '@/navigation/types';

import { useState } from 'react';

import {
  useRemoveEmployeePin,
  useSetEmployeePin,
} from '@/hooks/employees/useEmployeeMutations';
import { useEmployee } from '@/hooks/employees/useEmployees';

import { Avatar, LinkButton } from '@/components/atoms';
import {
  ConfirmDialog,
  NewPinPad,
  QueryContent,
  showSuccessBanner,
} from '@/components/organisms';
import { ScreenLayout } from '@/components/templates';

import {
  MAX_PIN_LENGTH,
  MIN_EMPLOYEE_PIN_LENGTH,
} from '@/domain/settings/pins';

export function EmployeePinScreen({
  navigation,
  route,
}: ScreenProps<'EmployeePin'>) {
  const { employeeId } = route.params;
  const query = useEmployee(employeeId);
  const saveMutation = useSetEmployeePin(employeeId);
  const removeMutation = useRemoveEmployeePin(employeeId);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const hasPin = Boolean(query.data?.pinHash);

  function leaveScreen(bannerMessage: string) {
    setIsConfirmingRemoval(false);
    navigation.goBack();
    showSuccessBanner(bannerMessage);
  }

  function savePin(pin: string) {
    return saveMutation.mutateAsync(pin, {
      onSuccess: () => leaveScreen('PIN saved'),
    });
  }

  function removePin() {
    removeMutation.mutate(undefined, {
      onSuccess: () => leaveScreen('PIN removed'),
    });
  }

  return (
    <ScreenLayout
      headerAction={
        hasPin && (
          <LinkButton
            label="Remove PIN"
            onPress={() => setIsConfirmingRemoval(true)}
            tone="danger"
          />
        )
      }
      title="New PIN"
    >
      <QueryContent query={query}>
        {({ name }) => (
          <NewPinPad
            emblem={<Avatar name={name} size={72} />}
            minLength={MIN_EMPLOYEE_PIN_LENGTH}
            onConfirmed={savePin}
            prompt={`Let them choose ${MIN_EMPLOYEE_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits.`}
            title={name}
          />
        )}
      </QueryContent>
      {isConfirmingRemoval && (
        <ConfirmDialog
          confirmLabel="Remove"
          isDestructive
          message="They won’t be able to punch by PIN until you set a new one."
          mutation={removeMutation}
          onCancel={() => setIsConfirmingRemoval(false)}
          onConfirm={removePin}
          title="Remove this PIN?"
        />
      )}
    </ScreenLayout>
  );
}
