import type { CameraOutput } from 'react-native-vision-camera';
import type { TargetBarcodeFormat } from 'react-native-vision-camera-barcode-scanner';
import type { QrOutputOptions } from './useQrOutput';

import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function useQrOutput({
  onError,
  onScan,
}: QrOutputOptions): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      for (const barcode of barcodes) {
        onScan(barcode.rawValue);
      }
    },
    onError,
  });
}
