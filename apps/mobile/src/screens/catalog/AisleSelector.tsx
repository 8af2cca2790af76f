import type { StoreSection } from '@pasyal/core/contracts/catalog';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RemoteImage } from '../../components/RemoteImage';
import { HorizontalScroll } from '../../design-system/components/HorizontalScroll';
import { Illustration } from '../../design-system/components/Illustration';
import { Text } from '../../design-system/components/Text';
import { Touchable } from '../../design-system/components/Touchable';
import { createThemedStyles } from '../../design-system/theme';
import { radius } from '../../design-system/tokens/layout';
import { getSectionOptions } from './getSectionOptions';

interface AisleSelectorProps {
  sections: StoreSection[];
  value: string | undefined;
  onChange: (section: string | undefined) => void;
}

export function AisleSelector({ sections, value, onChange }: AisleSelectorProps): ReactNode {
  const styles = useStyles();
  return (
    <HorizontalScroll>
      {getSectionOptions(sections).map(({ section, label, imageUrl }, index) => {
        const isSelected = section === value;
        return (
          <Touchable
            key={index}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(section)}
            style={styles.aisle}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <RemoteImage
                url={imageUrl}
                fallback={<Illustration name="cart" size={36} />}
                style={styles.image}
              />
            </View>
            <Text
              variant="footnoteBold"
              color={isSelected ? 'accent' : 'secondary'}
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </HorizontalScroll>
  );
}

const useStyles = createThemedStyles(colors => ({
  aisle: { minWidth: 74, maxWidth: 92, alignItems: 'center', gap: 2 },
  ring: { padding: 2, borderRadius: radius.banner, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.accent },
  image: { width: 62, height: 62, borderRadius: radius.card, backgroundColor: colors.tint.green },
}));
