import type { CameraOutput, MirrorMode } from 'react-native-vision-camera';
import type { CameraPosition } from '@/platform/camera';

import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Camera, useCameraDevices } from 'react-native-vision-camera';

interface CameraPreviewProps {
  mirrorMode?: MirrorMode;
  onError: (error: Error) => void;
  output: CameraOutput;
  /** Another camera is used when the device has none at this position. */
  position: CameraPosition;
}

/**
 * Runs a camera session for as long as it is mounted. Unmount it rather than
 * pause it: on Android, configuring any session unbinds all the others, so a
 * paused session cannot resume after another screen has used the camera.
 */
export function CameraPreview({
  mirrorMode,
  onError,
  output,
  position,
}: CameraPreviewProps) {
  const devices = useCameraDevices();
  const [restartCount, setRestartCount] = useState(0);

  function handleInterruptionEnded() {
    // CameraX reopens the camera itself, whereas an iOS session can stay stopped.
    if (Platform.OS === 'ios') {
      setRestartCount((count) => count + 1);
    }
  }

  if (devices.length === 0) {
    return null;
  }
  const hasPosition = devices.some((device) => device.position === position);

  return (
    <Camera
      allowHapticsAndSystemSoundsPlayback
      // By default the preview has priority, and iOS delivers screen-sized frames.
      constraints={[{ resolutionBias: output }]}
      device={hasPosition ? position : devices[0]}
      // Android's default preview cannot be clipped, faded or overlaid.
      implementationMode="compatible"
      isActive
      key={restartCount}
      mirrorMode={mirrorMode}
      onError={onError}
      onInterruptionEnded={handleInterruptionEnded}
      // The motion sensor is ambiguous when a kiosk lies flat.
      orientationSource="interface"
      outputs={[output]}
      resizeMode="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
