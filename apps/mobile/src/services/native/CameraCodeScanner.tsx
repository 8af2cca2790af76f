import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  VisionCamera,
  type CameraDevice,
} from 'react-native-vision-camera';
import type { CodeScannerProps } from '../Services';
import { useCodeOutput } from './useCodeOutput';

async function requestCameraPermission(): Promise<boolean> {
  // On Android, a request pauses the app even when the permission is already granted.
  if (VisionCamera.cameraPermissionStatus === 'authorized') return true;
  return VisionCamera.requestCameraPermission();
}

export function CameraCodeScanner({ isActive, onScan, onFailure }: CodeScannerProps): ReactNode {
  const [device, setDevice] = useState<CameraDevice>();
  const codeOutput = useCodeOutput(onScan);
  const reportUnavailable = useCallback(() => onFailure('cameraUnavailable'), [onFailure]);

  useEffect(() => {
    async function prepareCamera(): Promise<void> {
      const backCamera = await getDefaultCameraDevice('back');
      if (!backCamera) reportUnavailable();
      else if (await requestCameraPermission()) setDevice(backCamera);
      else onFailure('permissionDenied');
    }
    prepareCamera().catch(reportUnavailable);
  }, [onFailure, reportUnavailable]);

  if (!device) return null;
  return (
    <Camera
      device={device}
      isActive={isActive}
      outputs={[codeOutput]}
      // Android's default SurfaceView ignores rounded corners and screen transitions.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onError={reportUnavailable}
      style={StyleSheet.absoluteFill}
    />
  );
}
