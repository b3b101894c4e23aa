import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

// A new array would make the library rebuild its output on every render.
const BARCODE_FORMATS = ['qr-code'];

// The next frame follows within milliseconds, so one that cannot be read is not a failure.
function skipFrame() {}

/**
 * Android's camera output for QR codes; Metro selects `useQrCodeOutput.ios.js` on iOS.
 *
 * @param {(values: (string | undefined)[]) => void} onCodesScanned Gets the codes of one frame.
 */
export function useQrCodeOutput(onCodesScanned) {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes => onCodesScanned(barcodes.map(barcode => barcode.rawValue)),
    onError: skipFrame,
  });
}
