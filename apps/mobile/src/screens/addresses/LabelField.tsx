import { useState, type ReactNode, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { Chip } from '../../design-system/components/Chip';
import { HorizontalScroll } from '../../design-system/components/HorizontalScroll';
import { Column } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { TextField } from '../../design-system/components/TextField';
import { ICONS_BY_LABEL } from './addressLabels';

interface LabelFieldProps {
  ref: Ref<TextInput>;
  value: string;
  error: string | undefined;
  onChange: (label: string) => void;
}

export function LabelField({ ref, value, error, onChange }: LabelFieldProps): ReactNode {
  const [isCustom, setIsCustom] = useState(!ICONS_BY_LABEL.has(value));

  function selectLabel(label: string): void {
    setIsCustom(label === '');
    onChange(label);
  }

  return (
    <Column gap="xs">
      <Text variant="captionBold">Save as</Text>
      <HorizontalScroll>
        {Array.from(ICONS_BY_LABEL, ([label, icon]) => (
          <Chip
            key={label}
            label={label}
            icon={icon}
            isSelected={!isCustom && label === value}
            onPress={() => selectLabel(label)}
          />
        ))}
        <Chip label="Other" isSelected={isCustom} onPress={() => !isCustom && selectLabel('')} />
      </HorizontalScroll>
      {isCustom && (
        <TextField
          ref={ref}
          label="Address name"
          placeholder="Lola’s house"
          autoCapitalize="words"
          value={value}
          error={error}
          onChangeText={onChange}
        />
      )}
    </Column>
  );
}
