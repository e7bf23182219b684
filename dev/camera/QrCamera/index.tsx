import type { QrCameraProps } from '@/platform/camera';

import decodeQrCode from 'jsqr';
import QrCode from 'react-native-qrcode-svg';

import { deviceState } from '../../device/deviceState';
import { useObservable } from '../../device/observable';
import { cameraSource } from '../cameraSource';
import { MediaView } from '../MediaView';
import { useFrameLoop } from '../useFrameLoop';

const SCAN_INTERVAL_MS = 150;

function SimulatedQrView({
  onCodeScanned,
  onError,
}: Pick<QrCameraProps, 'onCodeScanned' | 'onError'>) {
  const { qrText } = useObservable(deviceState);
  useFrameLoop(
    async () => {
      if (qrText) {
        onCodeScanned(qrText);
      }
    },
    { frameIntervalMs: SCAN_INTERVAL_MS, onError },
  );
  return (
    <div aria-hidden className="camera-view simulated-view card-view">
      {qrText && <QrCode quietZone={16} size={160} value={qrText} />}
    </div>
  );
}

/** Both camera positions show the same source. */
export function QrCamera({ isActive, onCodeScanned, onError }: QrCameraProps) {
  const source = useObservable(cameraSource);

  async function scanImage({ data, height, width }: ImageData) {
    const code = decodeQrCode(data, width, height);
    if (code?.data) {
      onCodeScanned(code.data);
    }
  }

  if (!isActive) {
    return null;
  }
  return source === 'simulated' ? (
    <SimulatedQrView onCodeScanned={onCodeScanned} onError={onError} />
  ) : (
    <MediaView
      frameIntervalMs={SCAN_INTERVAL_MS}
      onError={onError}
      onImage={scanImage}
      source={source}
    />
  );
}
