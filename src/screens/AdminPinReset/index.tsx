import type { ScreenProps } from '@/navigation/types';

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useResetAdminPin } from '@/hooks/access/useAdminCredentials';
import { createStackReset, listEntryRoutes } from '@/navigation/adminStack';

import { Button, LinkButton } from '@/components/atoms';
import { StateMessage } from '@/components/molecules';
import { showSuccessBanner } from '@/components/organisms';
import { NewAdminPinPad } from '@/components/organisms/access/NewAdminPinPad';
import { ScreenLayout } from '@/components/templates';

import { describeError } from '@/utils/errors';

/** Follows a correct recovery code, which stays valid until the new PIN is stored. */
export function AdminPinResetScreen({
  navigation,
  route,
}: ScreenProps<'AdminPinReset'>) {
  const mutation = useResetAdminPin();

  function openAdminMenu(options: { hasRecoveryCode: boolean }) {
    const routes = listEntryRoutes({ ...route.params, ...options });
    navigation.dispatch(createStackReset(routes));
  }

  function savePin(pin: string) {
    // The promise keeps the keypad busy; `mutation.error` reports a failure.
    return mutation
      .mutateAsync(pin, {
        onSuccess() {
          showSuccessBanner('Admin PIN changed');
          openAdminMenu({ hasRecoveryCode: false });
        },
      })
      .catch(() => undefined);
  }

  return (
    <ScreenLayout title="Reset admin PIN">
      {mutation.isError ? (
        <StateMessage
          icon={TriangleAlert}
          message={`${describeError(mutation.error)}\nYour recovery code still works.`}
          title="The new PIN wasn’t saved"
          tone="danger"
        >
          <Button
            label="Try again"
            onPress={() => savePin(mutation.variables)}
          />
          <LinkButton
            label="Continue without a new PIN"
            onPress={() => openAdminMenu({ hasRecoveryCode: true })}
          />
        </StateMessage>
      ) : (
        <NewAdminPinPad onConfirmed={savePin} title="Choose a new admin PIN" />
      )}
    </ScreenLayout>
  );
}
