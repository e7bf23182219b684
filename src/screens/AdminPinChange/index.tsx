import type { ScreenProps } from '@/navigation/types';

import { useState } from 'react';

import { useChangeAdminPin } from '@/hooks/access/useAdminCredentials';

import { showSuccessBanner } from '@/components/organisms';
import { AdminPinPad } from '@/components/organisms/access/AdminPinPad';
import { NewAdminPinPad } from '@/components/organisms/access/NewAdminPinPad';
import { ScreenLayout } from '@/components/templates';

export function AdminPinChangeScreen({
  navigation,
}: ScreenProps<'AdminPinChange'>) {
  const [isVerified, setIsVerified] = useState(false);
  const mutation = useChangeAdminPin();

  function savePin(pin: string) {
    return mutation.mutateAsync(pin, {
      onSuccess() {
        showSuccessBanner('Admin PIN changed. Your recovery code is the same.');
        navigation.goBack();
      },
    });
  }

  return (
    <ScreenLayout title="Change admin PIN">
      {isVerified ? (
        <NewAdminPinPad onConfirmed={savePin} title="Choose a new admin PIN" />
      ) : (
        <AdminPinPad
          onAccepted={() => setIsVerified(true)}
          prompt="You’ll choose the new one next."
          title="Enter the current PIN"
        />
      )}
    </ScreenLayout>
  );
}
