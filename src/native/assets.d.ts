/** Metro replaces these files with an asset ID for `Image.resolveAssetSource`. */
declare module '*.tflite' {
  const assetId: number;
  export default assetId;
}

declare module '*.wav' {
  const assetId: number;
  export default assetId;
}
