import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from '../design-system/components/Icon';
import { Column, Row } from '../design-system/components/Stack';
import { Text } from '../design-system/components/Text';

/** A date, location or condition of a promotion, beside its icon. */
export function DetailRow({ icon, text }: { icon: LucideIcon; text: string }): ReactNode {
  return (
    <Row>
      <Icon icon={icon} color="accent" size={16} />
      <Column fill>
        <Text variant="small">{text}</Text>
      </Column>
    </Row>
  );
}
