import type { Coordinates } from '@pasyal/core/rules/distance';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../design-system/components/Badge';
import { Row } from '../../design-system/components/Stack';
import { createThemedStyles } from '../../design-system/theme';
import { palette } from '../../design-system/tokens/colors';
import { radius, spacing } from '../../design-system/tokens/layout';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useServices } from '../../services/Services';
import { useMall } from '../../store/hooks';

const MAP_SPAN_KM = 1;
const PIN_SIZE = 44;

interface PinMapProps {
  /** Null until the shopper moves the map or uses their location. The map then starts at the mall. */
  pin: Coordinates | null;
  onChange: (pin: Coordinates) => void;
}

/** Render it outside a scroll view, which would take the map's vertical drags. */
export function PinMap({ pin, onChange }: PinMapProps): ReactNode {
  const styles = useStyles();
  const mall = useMall();
  const { MapView } = useServices();
  const isKeyboardVisible = useIsKeyboardVisible();
  // With `display: 'none'`, iOS would recreate the map at its first center instead of at `pin`.
  if (!MapView || isKeyboardVisible) return null;

  return (
    <View style={styles.map}>
      <MapView center={pin ?? mall} spanKm={MAP_SPAN_KM} onCenterChange={onChange} />
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <Row style={styles.hint}>
          <Badge
            tone="overlay"
            label={pin ? 'Your rider will come here' : 'Move the map to put the pin on your door'}
          />
        </Row>
        <View aria-hidden style={styles.pin}>
          <MapPin
            size={PIN_SIZE}
            strokeWidth={1.5}
            color={palette.white}
            fill={pin ? palette.red : palette.scrim}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  map: {
    height: '26%',
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  hint: { position: 'absolute', bottom: spacing.sm, maxWidth: '94%' },
  // Puts the tip of the pin, not its middle, at the center of the map.
  pin: { marginBottom: PIN_SIZE - 8 },
}));
