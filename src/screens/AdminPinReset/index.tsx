import type { ScreenProps } from '@/navigation/types';

import { useResetAdminPin } from '@/hooks/access/useAdminCredentials';
import { createStackReset, listEntryRoutes } from '@/navigation/adminStack';

import { NewAdminPinPad } from '@/components/access/NewAdminPinPad';
import { LinkButton } from '@/components/atoms';
import { showSuccessBanner } from '@/components/organisms';
import { ScreenLayout } from '@/components/templates';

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
    return mutation.mutateAsync(pin, {
      onSuccess() {
        showSuccessBanner('Admin PIN changed');
        openAdminMenu({ hasRecoveryCode: false });
      },
    });
  }

  return (
    <ScreenLayout
      footer={
        mutation.isError && (
          <LinkButton
            label="Continue without a new PIN"
            onPress={() => openAdminMenu({ hasRecoveryCode: true })}
          />
        )
      }
      title="Reset admin PIN"
    >
      <NewAdminPinPad onConfirmed={savePin} title="Choose a new admin PIN" />
    </ScreenLayout>
  );
}
