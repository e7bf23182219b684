import type { StepProps } from '../steps';

import { useIsFocused } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '@/components/atoms';
import { StateMessage } from '@/components/molecules';
import { NewAdminPinPad } from '@/components/organisms/access/NewAdminPinPad';
import { ScreenLayout } from '@/components/templates';
import { LaunchScreen } from '@/screens/Launch';

import { describeError } from '@/utils/errors';

import { formatStepTitle } from '../steps';

/** The last step of a kiosk, so it also shows the progress and the failure of the write. */
export function AdminPinStep({ draft, navigation, route }: StepProps) {
  const isFocused = useIsFocused();
  const { mode, mutation } = draft;

  function submitPin(pin: string) {
    draft.setAdminPin(pin);
    if (mode === 'kiosk') {
      draft.finishKioskSetup(pin);
    } else {
      navigation.navigate('PunchPin');
    }
  }

  if (mutation.isPending || mutation.isSuccess) {
    return <LaunchScreen />;
  }
  return (
    <ScreenLayout title={formatStepTitle(route.name, mode)}>
      {mode === 'kiosk' && mutation.isError ? (
        <StateMessage
          icon={TriangleAlert}
          message={describeError(mutation.error)}
          title="Setup couldn’t be saved"
          tone="danger"
        >
          <Button
            label="Try again"
            onPress={() => draft.finishKioskSetup(draft.adminPin)}
          />
        </StateMessage>
      ) : (
        <NewAdminPinPad
          // Starts with the first entry again when the user comes back.
          key={String(isFocused)}
          onConfirmed={submitPin}
          title="Choose an admin PIN"
        />
      )}
    </ScreenLayout>
  );
}
