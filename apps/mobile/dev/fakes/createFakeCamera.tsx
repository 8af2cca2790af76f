import { useEffect, type ComponentType, type ReactNode } from 'react';
import { Gradient } from '../../src/design-system/components/Gradient';
import type { CodeScannerProps, ScannerFailure } from '../../src/services/Services';

export interface FakeCamera {
  /** What the next scanner to mount reports. */
  failure?: ScannerFailure;
  /** Delivers one camera frame that contains `code` to the active scanner. */
  scanCode(code: string): void;
  CodeScanner: ComponentType<CodeScannerProps>;
}

export function createFakeCamera(): FakeCamera {
  const listeners = new Set<(code: string) => void>();
  const camera: FakeCamera = {
    scanCode: code => listeners.forEach(listener => listener(code)),
    CodeScanner,
  };

  function CodeScanner({ isActive, onScan, onFailure }: CodeScannerProps): ReactNode {
    useEffect(() => {
      if (camera.failure) onFailure(camera.failure);
      else if (isActive) listeners.add(onScan);
      return () => void listeners.delete(onScan);
    }, [isActive, onFailure, onScan]);
    return <Gradient colors={['#475569', '#0F172A']} />;
  }

  return camera;
}
