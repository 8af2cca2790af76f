import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code', 'code-128', 'code-39', 'itf', 'ean-13'];

/** The Android implementation, on ML Kit. Vision Camera's own object output exists only on iOS. */
export function useCodeOutput(onScan: (code: string) => void): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      const code = barcodes[0]?.rawValue;
      if (code) onScan(code);
    },
    // The error concerns one frame. Scanning continues with the next.
    onError: error => console.warn('ML Kit failed to scan a frame', error),
  });
}
