import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Card } from '../../design-system/components/Card';
import { Icon } from '../../design-system/components/Icon';
import { Illustration } from '../../design-system/components/Illustration';
import { Column, Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { useColors } from '../../design-system/theme';
import type { Tint } from '../../design-system/tokens/colors';
import type { IllustrationName } from '../../design-system/tokens/illustrations';

interface LinkCardProps {
  illustration: IllustrationName;
  tint: Tint;
  title: string;
  message: string;
  onPress: () => void;
}

export function LinkCard({
  illustration,
  tint,
  title,
  message,
  onPress,
}: LinkCardProps): ReactNode {
  const backgroundColor = useColors().tint[tint];
  return (
    <Card onPress={onPress} style={{ backgroundColor, borderColor: backgroundColor }}>
      <Row gap="md">
        <Illustration name={illustration} size={56} />
        <Column fill>
          <Text variant="bodyBold">{title}</Text>
          <Text variant="caption" color="secondary">
            {message}
          </Text>
        </Column>
        <Icon icon={ChevronRight} color="secondary" />
      </Row>
    </Card>
  );
}
