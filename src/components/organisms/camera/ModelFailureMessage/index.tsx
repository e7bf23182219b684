import ScanFace from 'lucide-react-native/icons/scan-face';

import { Button } from '@/components/atoms';
import { StateMessage } from '@/components/molecules';

export function ModelFailureMessage({ onRetry }: { onRetry: () => unknown }) {
  return (
    <StateMessage
      icon={ScanFace}
      message="It couldn’t start. If this keeps happening, restart the device."
      title="Face recognition failed"
      tone="warning"
    >
      <Button label="Try again" onPress={onRetry} variant="secondary" />
    </StateMessage>
  );
}
