module.exports = {
  dependencies: {
    // iOS reads QR codes itself, and this library's ML Kit does not link for an arm64 simulator.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
