import type { CameraStatus } from '@/hooks/camera/useCameraStatus';

import CameraOff from 'lucide-react-native/icons/camera-off';

import { useServices } from '@/context/services';

import { Button } from '@/components/atoms';
import { StateMessage } from '@/components/molecules';
import { showErrorBanner } from '@/components/organisms';

export function hasCameraProblem({ state }: CameraStatus): boolean {
  return state !== 'granted' && state !== 'pending';
}

/** Explains a camera that is denied, absent or failed, with the action that recovers it. */
export function CameraProblemMessage({ status }: { status: CameraStatus }) {
  const { camera } = useServices();
  switch (status.state) {
    case 'denied':
      return (
        <StateMessage
          icon={CameraOff}
          message="Clockface needs the camera to recognise faces and read QR cards. Pictures never leave this device."
          title="Camera access is off"
        >
          <Button
            label="Open settings"
            onPress={() => camera.openSettings().catch(showErrorBanner)}
            variant="secondary"
          />
        </StateMessage>
      );
    case 'failed':
      return (
        <StateMessage
          icon={CameraOff}
          message="Another app may be using it. Clockface keeps trying to restart it."
          title="The camera stopped"
          tone="warning"
        >
          <Button
            label="Restart camera"
            onPress={status.restartCamera}
            variant="secondary"
          />
        </StateMessage>
      );
    case 'unavailable':
      return (
        <StateMessage
          icon={CameraOff}
          message="Without a camera, this device can’t recognise faces or read QR cards."
          title="No camera found"
        />
      );
    default:
      return null;
  }
}
