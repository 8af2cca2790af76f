import { NavigationContext } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeCamera } from '../../dev/fakes/createFakeCamera';
import { setAppState } from '../../test/nativeEvents';
import { ServicesContext } from '../services/Services';
import { ScannerView } from './ScannerView';

beforeEach(() => {
  jest.useFakeTimers();
});

function renderScanner({ failure = undefined, isFocused = true, isPaused = false } = {}) {
  const camera = Object.assign(createFakeCamera(), { failure });
  const onScan = jest.fn();
  render(
    <ServicesContext value={{ CodeScanner: camera.CodeScanner }}>
      <NavigationContext value={{ isFocused: () => isFocused, addListener: () => () => {} }}>
        <ScannerView hint="Point at the code" isPaused={isPaused} onScan={onScan} />
      </NavigationContext>
    </ServicesContext>,
  );
  return { camera, onScan };
}

it('reports ten frames of one code once', () => {
  const { camera, onScan } = renderScanner();

  for (let frameIndex = 0; frameIndex < 10; frameIndex++) {
    camera.scanCode('H7RM42');
    jest.advanceTimersByTime(500);
  }

  expect(onScan.mock.calls).toEqual([['H7RM42']]);
});

it('reports a code again after 2 seconds out of view', () => {
  const { camera, onScan } = renderScanner();

  camera.scanCode('H7RM42');
  jest.advanceTimersByTime(2_000);
  camera.scanCode('H7RM42');

  expect(onScan).toHaveBeenCalledTimes(2);
});

it('reports each of two alternating codes once', () => {
  const { camera, onScan } = renderScanner();

  ['H7RM42', '8N3P47', 'H7RM42', '8N3P47'].forEach(code => camera.scanCode(code));

  expect(onScan.mock.calls).toEqual([['H7RM42'], ['8N3P47']]);
});

it.each([{ isPaused: true }, { isFocused: false }])('reports no code with %j', options => {
  const { camera, onScan } = renderScanner(options);

  camera.scanCode('H7RM42');

  expect(onScan).not.toHaveBeenCalled();
});

it('reports no code in the background', () => {
  const { camera, onScan } = renderScanner();

  setAppState('background');
  camera.scanCode('H7RM42');

  expect(onScan).not.toHaveBeenCalled();
});

it('links to Settings when the permission is denied', () => {
  renderScanner({ failure: 'permissionDenied' });

  fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('shows the viewfinder on the return from Settings', () => {
  const { camera } = renderScanner({ failure: 'permissionDenied' });

  setAppState('background');
  camera.failure = undefined;
  setAppState('active');

  expect(screen.getByText('Point at the code')).toBeOnTheScreen();
});

it("does not ask again on the return from Android's permission dialog", () => {
  setAppState('background');
  const { camera } = renderScanner({ failure: 'permissionDenied' });

  camera.failure = undefined;
  setAppState('active');

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
});

it('says that the camera is missing', () => {
  renderScanner({ failure: 'cameraUnavailable' });

  expect(screen.getByText('The camera isn’t available')).toBeOnTheScreen();
});
