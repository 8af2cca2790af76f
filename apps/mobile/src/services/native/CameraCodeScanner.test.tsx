import { render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { getDefaultCameraDevice, VisionCamera } from 'react-native-vision-camera';
import { CameraCodeScanner } from './CameraCodeScanner';
import { useCodeOutput as useIosCodeOutput } from './useCodeOutput';
import { useCodeOutput as useAndroidCodeOutput } from './useCodeOutput.android';

// Each output is its own options, so that a test can call the callback that the camera would.
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  VisionCamera: {},
  getDefaultCameraDevice: jest.fn(),
  isScannedCode: object => 'value' in object,
  useObjectOutput: options => options,
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: options => options,
}));

beforeEach(() => {
  jest.mocked(getDefaultCameraDevice).mockResolvedValue({ id: 'back' });
  VisionCamera.cameraPermissionStatus = 'not-determined';
  VisionCamera.requestCameraPermission = jest.fn().mockResolvedValue(true);
});

/** Renders the scanner, and waits until it shows the camera or reports a failure. */
async function renderScanner() {
  const onFailure = jest.fn();
  render(<CameraCodeScanner isActive onScan={jest.fn()} onFailure={onFailure} />);
  await waitFor(() => expect(screen.toJSON() ?? onFailure.mock.lastCall).toBeDefined());
  return { onFailure };
}

it('shows the camera once the permission is granted', async () => {
  await renderScanner();

  expect(screen.toJSON()).toMatchObject({ type: 'Camera', props: { isActive: true } });
});

it('does not request a permission that is already granted', async () => {
  VisionCamera.cameraPermissionStatus = 'authorized';

  await renderScanner();

  expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
});

it('reports permissionDenied when the request is refused', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(false);

  const { onFailure } = await renderScanner();

  expect(onFailure).toHaveBeenCalledWith('permissionDenied');
});

it('reports cameraUnavailable without a back camera', async () => {
  jest.mocked(getDefaultCameraDevice).mockResolvedValue(undefined);

  const { onFailure } = await renderScanner();

  expect(onFailure).toHaveBeenCalledWith('cameraUnavailable');
});

it('reports cameraUnavailable when the camera session fails', async () => {
  const { onFailure } = await renderScanner();

  screen.root.props.onError(new Error('Camera is in use'));

  expect(onFailure).toHaveBeenCalledWith('cameraUnavailable');
});

describe.each([
  ['ios', useIosCodeOutput, (output, value) => output.onObjectsScanned([{ value }])],
  ['android', useAndroidCodeOutput, (output, rawValue) => output.onBarcodeScanned([{ rawValue }])],
])('useCodeOutput on %s', (_platform, useCodeOutput, emitFrame) => {
  it('reports the text of a code', () => {
    const onScan = jest.fn();

    emitFrame(renderHook(() => useCodeOutput(onScan)).result.current, 'H7RM42');

    expect(onScan.mock.calls).toEqual([['H7RM42']]);
  });

  it('ignores a code that contains no text', () => {
    const onScan = jest.fn();

    emitFrame(renderHook(() => useCodeOutput(onScan)).result.current, undefined);

    expect(onScan).not.toHaveBeenCalled();
  });
});
