import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { palette } from '../tokens/colors';
import { radius, spacing } from '../tokens/layout';
import { Column } from './Stack';
import { Text } from './Text';

interface QrCodeProps {
  value: string;
  /** `value` as people read it aloud or type it. */
  text: string;
  hint: string;
}

/** Dark on white in both themes, which every scanner can read. */
export function QrCode({ value, text, hint }: QrCodeProps): ReactNode {
  return (
    <Column align="center" gap="xs">
      <View accessible role="img" aria-label={`QR code for ${text}`} style={styles.quietZone}>
        <QRCode value={value} size={176} color={palette.ink} backgroundColor={palette.white} />
      </View>
      <Text
        variant={text.length > 12 ? 'heading' : 'title'}
        align="center"
        selectable
        style={styles.text}
      >
        {text}
      </Text>
      <Text variant="caption" color="secondary" align="center">
        {hint}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  quietZone: { padding: spacing.lg, borderRadius: radius.field, backgroundColor: palette.white },
  text: { letterSpacing: 2 },
});
