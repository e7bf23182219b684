import type { Recognition } from '@/hooks/face/useRecognitionSession';

import ScanFace from 'lucide-react-native/icons/scan-face';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { StateMessage } from '@/components/molecules';
import { FaceKeyMessage } from '@/components/organisms/camera/FaceKeyMessage';
import { ModelFailureMessage } from '@/components/organisms/camera/ModelFailureMessage';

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
        <FaceKeyMessage
          onOpenSettings={() =>
            navigation.navigate('AdminGate', { destination: 'FaceSettings' })
          }
        />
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
