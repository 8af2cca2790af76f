import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { createThemedStyles } from '../theme';
import { radius } from '../tokens/layout';
import { Row } from './Stack';
import { Text } from './Text';

interface CodeInputProps {
  length: number;
  value: string;
  onChange: (digits: string) => void;
  isInvalid: boolean;
}

/** One box per digit under a single invisible input, so that paste and SMS autofill work. */
export function CodeInput({ length, value, onChange, isInvalid }: CodeInputProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <Row aria-hidden justify="center">
        {Array.from({ length }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === value.length && styles.active,
              isInvalid && styles.invalid,
            ]}
          >
            <Text variant="title" maxFontSizeMultiplier={1.3}>
              {value[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={`${length}-digit code`}
        value={value}
        onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, length))}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    flex: 1,
    maxWidth: 52,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  active: { borderColor: colors.accent, backgroundColor: colors.selected },
  invalid: { borderColor: colors.text.error },
  // iOS sends no touches to a view with an opacity below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
}));
