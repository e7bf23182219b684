import type { ScreenProps } from '@/navigation/types';

import { useServices } from '@/context/services';
import { useAdminEntry } from '@/hooks/access/useAdminEntry';
import { listEntryRoutes } from '@/navigation/adminStack';
import { IdleRedirect } from '@/navigation/IdleRedirect';

import { LinkButton } from '@/components/atoms';
import { AdminPinPad } from '@/components/organisms/access/AdminPinPad';
import { ScreenLayout } from '@/components/templates';

import { MINUTE_MS } from '@/domain/time/units';
import { hasRecoveryCode } from '@/services/access/adminCredentials';

const IDLE_TIMEOUT_MS = MINUTE_MS;

export function AdminGateScreen({
  navigation,
  route,
}: ScreenProps<'AdminGate'>) {
  const services = useServices();
  const enterAdminArea = useAdminEntry();
  const destination = route.params?.destination;

  async function startSession() {
    const hasCode = await hasRecoveryCode(services);
    enterAdminArea(listEntryRoutes({ destination, hasRecoveryCode: hasCode }));
  }

  return (
    <ScreenLayout
      headerAction={
        <LinkButton
          label="Forgot PIN?"
          onPress={() => navigation.navigate('AdminRecovery', { destination })}
        />
      }
      title="Unlock"
    >
      <AdminPinPad
        onAccepted={startSession}
        prompt="For the person who manages this clock."
        title="Enter the admin PIN"
      />
      <IdleRedirect timeoutMs={IDLE_TIMEOUT_MS} />
    </ScreenLayout>
  );
}
