import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

const CODE_TYPES: ScannedObjectType[] = [
  'qr',
  'code-128',
  'code-39',
  'interleaved-2-of-5',
  'ean-13',
];

/** The iOS implementation, on AVFoundation. For Android, Metro selects useCodeOutput.android.ts. */
export function useCodeOutput(onScan: (code: string) => void): CameraOutput {
  return useObjectOutput({
    types: CODE_TYPES,
    onObjectsScanned(objects) {
      const code = objects.find(isScannedCode)?.value;
      if (code) onScan(code);
    },
  });
}
