import type { CameraOutput } from 'react-native-vision-camera';

export interface QrOutputOptions {
  onError: (error: Error) => void;
  /** `text` is undefined for a code that holds binary data. */
  onScan: (text: string | undefined) => void;
}

/** Returns a camera output of constant identity that decodes QR codes. */
export function useQrOutput(options: QrOutputOptions): CameraOutput;
