import type { Brand } from '@pasyal/core/contracts/brands';
import { getInitials } from '@pasyal/core/rules/text';
import type { ReactNode } from 'react';
import { Text } from '../design-system/components/Text';
import { RemoteImage } from './RemoteImage';

/** The brand's logo, or its initials on its color. */
export function BrandLogo({ brand, size }: { brand: Brand; size: number }): ReactNode {
  const fontSize = Math.max(11, size * 0.36);
  const initials = (
    <Text
      variant="heading"
      color="white"
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * 1.3 }}
    >
      {getInitials(brand.name)}
    </Text>
  );
  return (
    <RemoteImage
      url={brand.logoUrl}
      fallback={initials}
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor: brand.color }}
    />
  );
}
