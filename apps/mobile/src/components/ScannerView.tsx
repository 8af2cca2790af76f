import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Button } from '../design-system/components/Button';
import { Card } from '../design-system/components/Card';
import { IllustrationTile } from '../design-system/components/Illustration';
import { Column } from '../design-system/components/Stack';
import { Text } from '../design-system/components/Text';
import { palette } from '../design-system/tokens/colors';
import { radius, spacing } from '../design-system/tokens/layout';
import { useIsForeground } from '../hooks/useIsForeground';
import { useServices, type ScannerFailure } from '../services/Services';

/** A code is reported again only after it has been out of view for this long. */
const RESCAN_DELAY_MS = 2_000;

/** Four rounded corners of a 100 × 100 square. */
const FRAME_PATH =
  'M2 24V12A10 10 0 0 1 12 2H24M76 2H88A10 10 0 0 1 98 12V24M98 76V88A10 10 0 0 1 88 98H76M24 98H12A10 10 0 0 1 2 88V76';

const FAILURE_TEXTS: Record<ScannerFailure, { title: string; message: string }> = {
  permissionDenied: {
    title: 'Camera access is off',
    message: 'Allow the camera in Settings to scan. You can still type the code.',
  },
  cameraUnavailable: {
    title: 'The camera isn’t available',
    message: 'You can still type the code.',
  },
};

interface FailureCardProps {
  failure: ScannerFailure;
  /** Called when the user has left the app, for example to Settings, and is back. */
  onReturn: () => void;
}

function FailureCard({ failure, onReturn }: FailureCardProps): ReactNode {
  const isForeground = useIsForeground();
  // Android also returns to the foreground after its permission dialog. A retry then would loop.
  const hasLeftRef = useRef(false);
  const wasForegroundRef = useRef(isForeground);
  useEffect(() => {
    if (wasForegroundRef.current && !isForeground) hasLeftRef.current = true;
    if (hasLeftRef.current && isForeground) onReturn();
    wasForegroundRef.current = isForeground;
  }, [isForeground, onReturn]);

  return (
    <Card style={[styles.container, styles.failureCard]}>
      <IllustrationTile name="camera" tint="amber" size={96} borderRadius={radius.pill} />
      <Column gap="xs">
        <Text variant="heading" role="heading" align="center">
          {FAILURE_TEXTS[failure].title}
        </Text>
        <Text color="secondary" align="center">
          {FAILURE_TEXTS[failure].message}
        </Text>
      </Column>
      {failure === 'permissionDenied' && (
        <Button
          variant="secondary"
          size="small"
          label="Open Settings"
          onPress={() => Linking.openSettings()}
        />
      )}
    </Card>
  );
}

interface ScannerViewProps {
  /** Says what to point the camera at. */
  hint: string;
  /** Called once for a code, however many camera frames contain it. */
  onScan: (code: string) => void;
  /** Keeps the preview running and reports no code, for example during a lookup. */
  isPaused?: boolean;
}

/** A viewfinder that takes the free space of its parent, or the reason why there is none. */
export function ScannerView({ hint, onScan, isPaused = false }: ScannerViewProps): ReactNode {
  const { CodeScanner } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [failure, setFailure] = useState<ScannerFailure>();
  const [lastFrameTimeByCode] = useState(() => new Map<string, number>());
  const clearFailure = useCallback(() => setFailure(undefined), []);

  function handleFrame(code: string): void {
    const isRepeat = Date.now() - (lastFrameTimeByCode.get(code) ?? 0) < RESCAN_DELAY_MS;
    if (isPaused && !isRepeat) return;
    lastFrameTimeByCode.set(code, Date.now());
    if (!isRepeat) onScan(code);
  }

  if (failure) return <FailureCard failure={failure} onReturn={clearFailure} />;
  return (
    <View style={[styles.container, styles.viewfinder]}>
      <CodeScanner
        isActive={isFocused && isForeground}
        onScan={handleFrame}
        onFailure={setFailure}
      />
      <View aria-hidden style={styles.frame}>
        <Svg viewBox="0 0 100 100" width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Path
            d={FRAME_PATH}
            fill="none"
            stroke={palette.gold}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View style={styles.hint}>
        <Text variant="captionBold" color="white" align="center">
          {hint}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.banner,
  },
  failureCard: { padding: spacing.xl },
  viewfinder: {
    gap: spacing.lg,
    padding: spacing.lg,
    backgroundColor: palette.ink,
    overflow: 'hidden',
  },
  frame: {
    flexGrow: 1,
    alignSelf: 'stretch',
    minHeight: 96,
    maxHeight: 232,
    pointerEvents: 'none',
  },
  hint: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: palette.scrim,
  },
});
