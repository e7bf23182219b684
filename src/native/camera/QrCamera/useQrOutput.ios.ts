import type {
  CameraOutput,
  ScannedObject,
  ScannedObjectType,
} from 'react-native-vision-camera';
import type { QrOutputOptions } from './useQrOutput';

import { isScannedCode, useObjectOutput } from 'react-native-vision-camera';

const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

export function useQrOutput({ onScan }: QrOutputOptions): CameraOutput {
  function handleObjectsScanned(objects: ScannedObject[]) {
    for (const code of objects.filter(isScannedCode)) {
      onScan(code.value);
    }
  }

  return useObjectOutput({
    onObjectsScanned: handleObjectsScanned,
    types: OBJECT_TYPES,
  });
}
