// ML Kit sends usage metrics to Google, and iOS has no network permission to withhold.
const ANDROID_ONLY = { platforms: { ios: null } };

module.exports = {
  dependencies: {
    'react-native-vision-camera-barcode-scanner': ANDROID_ONLY,
    'react-native-vision-camera-face-detector': ANDROID_ONLY,
  },
};
