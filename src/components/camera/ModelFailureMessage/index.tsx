import ScanFace from 'lucide-react-native/icons/scan-face';

import { Button } from '@/components/atoms';
import { StateMessage } from '@/components/molecules';

export function ModelFailureMessage({ onRetry }: { onRetry: () => unknown }) {
  return (
    <StateMessage
      icon={ScanFace}
      message="If this keeps happening, close other apps or restart the device."
      title="Face recognition couldn’t start"
      tone="warning"
    >
      <Button label="Try again" onPress={onRetry} variant="secondary" />
    </StateMessage>
  );
}
