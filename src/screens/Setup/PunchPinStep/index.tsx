import type { StepProps } from '../steps';

import { useIsFocused } from '@react-navigation/native';
import Grip from 'lucide-react-native/icons/grip';

import { IconCircle } from '@/components/atoms';
import { NewPinPad } from '@/components/organisms';
import { ScreenLayout } from '@/components/templates';

import {
  MAX_PIN_LENGTH,
  MIN_EMPLOYEE_PIN_LENGTH,
} from '@/domain/settings/pins';

import { formatStepTitle } from '../steps';

export function PunchPinStep({ draft, navigation, route }: StepProps) {
  const isFocused = useIsFocused();

  function submitPin(pin: string) {
    draft.setPunchPin(pin);
    navigation.navigate('Face');
  }

  return (
    <ScreenLayout title={formatStepTitle(route.name, draft.mode)}>
      <NewPinPad
        emblem={<IconCircle icon={Grip} size={64} tone="success" />}
        // Starts with the first entry again when the user comes back.
        key={String(isFocused)}
        minLength={MIN_EMPLOYEE_PIN_LENGTH}
        onConfirmed={submitPin}
        prompt={`${MIN_EMPLOYEE_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits, for clocking in and out without your face.`}
        title="Choose a punch PIN"
      />
    </ScreenLayout>
  );
}
