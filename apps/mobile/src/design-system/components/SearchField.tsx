import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../tokens/layout';
import { Icon } from './Icon';
import { TextField, type TextFieldProps } from './TextField';
import { Touchable } from './Touchable';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const clearButton = (
    <Touchable
      aria-label="Clear search"
      onPress={() => props.onChangeText('')}
      style={styles.clearButton}
    >
      <Icon icon={CircleX} color="tertiary" />
    </Touchable>
  );
  return (
    <TextField
      isLabelHidden
      icon={Search}
      placeholder={props.label}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={100}
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { padding: spacing.md, marginRight: -spacing.md },
});
