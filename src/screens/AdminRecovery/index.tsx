import type { ScreenProps } from '@/navigation/types';

import LifeBuoy from 'lucide-react-native/icons/life-buoy';

import { useHasRecoveryCode } from '@/hooks/access/useAdminCredentials';
import { useAdminEntry } from '@/hooks/access/useAdminEntry';
import { IdleRedirect } from '@/navigation/IdleRedirect';

import { Button } from '@/components/atoms';
import { ListSkeleton, StateMessage } from '@/components/molecules';
import { QueryContent } from '@/components/organisms';
import { ScreenLayout } from '@/components/templates';

import { MINUTE_MS } from '@/domain/time/units';

import { RecoveryForm } from './RecoveryForm';

const IDLE_TIMEOUT_MS = 2 * MINUTE_MS;

export function AdminRecoveryScreen({
  navigation,
  route,
}: ScreenProps<'AdminRecovery'>) {
  const enterAdminArea = useAdminEntry();
  const query = useHasRecoveryCode();

  function openPinReset() {
    enterAdminArea([{ name: 'AdminPinReset', params: route.params }]);
  }

  return (
    <ScreenLayout title="Forgot PIN">
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {(hasRecoveryCode) =>
          hasRecoveryCode ? (
            <RecoveryForm onAccepted={openPinReset} />
          ) : (
            <StateMessage
              icon={LifeBuoy}
              message="Only the admin PIN can open this device. If it’s lost, install Clockface on another device and restore your latest backup there. Uninstalling erases the records kept here."
              title="No recovery code was saved"
              tone="warning"
            >
              <Button label="Try the PIN again" onPress={navigation.goBack} />
            </StateMessage>
          )
        }
      </QueryContent>
      <IdleRedirect timeoutMs={IDLE_TIMEOUT_MS} />
    </ScreenLayout>
  );
}
