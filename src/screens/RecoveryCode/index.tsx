import type { ScreenProps } from '@/navigation/types';

import { useState } from 'react';

import { useServices } from '@/context/services';
import { useSaveRecoveryCode } from '@/hooks/access/useAdminCredentials';

import { showSuccessBanner } from '@/components/organisms';
import { RecoveryCodeLayout } from '@/components/templates';

import { generateRecoveryCode } from '@/services/access/adminCredentials';

/** The code is stored only on confirmation, so an interruption never replaces a code that the owner holds. */
export function RecoveryCodeScreen({
  navigation,
  route,
}: ScreenProps<'RecoveryCode'>) {
  const { crypto } = useServices();
  const [code] = useState(() => generateRecoveryCode(crypto));
  const mutation = useSaveRecoveryCode();
  const destination = route.params?.destination;

  function leaveScreen() {
    if (destination) {
      navigation.replace(destination);
    } else {
      navigation.goBack();
    }
  }

  function saveCode() {
    mutation.mutate(code, {
      onSuccess() {
        showSuccessBanner('Your recovery code is ready to use');
        leaveScreen();
      },
    });
  }

  return (
    <RecoveryCodeLayout
      code={code}
      mutation={mutation}
      onConfirm={saveCode}
      onSkip={leaveScreen}
      title="Recovery code"
    />
  );
}
