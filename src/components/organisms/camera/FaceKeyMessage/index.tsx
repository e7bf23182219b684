import KeyRound from 'lucide-react-native/icons/key-round';

import { Button } from '@/components/atoms';
import { StateMessage } from '@/components/molecules';

export function FaceKeyMessage({
  onOpenSettings,
}: {
  onOpenSettings: () => void;
}) {
  return (
    <StateMessage
      icon={KeyRound}
      message="This device can’t read the key that protects face data."
      title="Face recognition is off"
      tone="warning"
    >
      <Button
        label="Fix in Settings"
        onPress={onOpenSettings}
        variant="secondary"
      />
    </StateMessage>
  );
}
