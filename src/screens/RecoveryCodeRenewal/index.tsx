import type { ScreenProps } from '@/navigation/types';

import { AdminPinPad } from '@/components/organisms/access/AdminPinPad';
import { ScreenLayout } from '@/components/templates';

/** A recovery code can replace the PIN, so an unattended session must not be enough to get one. */
export function RecoveryCodeRenewalScreen({
  navigation,
}: ScreenProps<'RecoveryCodeRenewal'>) {
  function showNewCode() {
    if (navigation.isFocused()) {
      navigation.replace('RecoveryCode');
    }
  }

  return (
    <ScreenLayout title="New recovery code">
      <AdminPinPad
        onAccepted={showNewCode}
        prompt="Your new code is shown next, so have a pen ready."
        title="Enter the admin PIN"
      />
    </ScreenLayout>
  );
}
