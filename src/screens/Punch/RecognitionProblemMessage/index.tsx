import type { Recognition } from '@/hooks/face/useRecognitionSession';

import KeyRound from 'lucide-react-native/icons/key-round';
import ScanFace from 'lucide-react-native/icons/scan-face';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Button } from '@/components/atoms';
import { ModelFailureMessage } from '@/components/camera/ModelFailureMessage';
import { StateMessage } from '@/components/molecules';

export function RecognitionProblemMessage({
  recognition,
}: {
  recognition: Recognition;
}) {
  const navigation = useAppNavigation();
  switch (recognition.state) {
    case 'failed':
      return <ModelFailureMessage onRetry={recognition.retryLoading} />;
    case 'key_unusable':
      return (
        <StateMessage
          icon={KeyRound}
          message="This device can’t read the key that protects face data."
          title="Face recognition is off"
          tone="warning"
        >
          <Button
            label="Fix in Settings"
            onPress={() =>
              navigation.navigate('AdminGate', { destination: 'FaceSettings' })
            }
            variant="secondary"
          />
        </StateMessage>
      );
    case 'nobody_enrolled':
      return (
        <StateMessage
          icon={ScanFace}
          message="An administrator can enrol faces under Employees."
          title="No faces enrolled yet"
        />
      );
    default:
      return null;
  }
}
