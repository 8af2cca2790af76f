module.exports = {
  dependencies: {
    // iOS scans with AVFoundation. This package's ML Kit pod does not build for arm64 simulators.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
