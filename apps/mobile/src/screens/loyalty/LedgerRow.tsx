import type { LoyaltyEntry } from '@pasyal/core/contracts/loyalty';
import { formatDayAndTime } from '@pasyal/core/rules/manilaTime';
import { formatInteger } from '@pasyal/core/rules/text';
import Gift from 'lucide-react-native/icons/gift';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { IconTile } from '../../design-system/components/IconTile';
import { ListRow } from '../../design-system/components/ListRow';
import { Text } from '../../design-system/components/Text';
import { useNow } from '../../hooks/useNow';

export function LedgerRow({ entry }: { entry: LoyaltyEntry }): ReactNode {
  const isCredit = entry.points > 0;
  return (
    <ListRow
      accessible
      leading={
        <IconTile icon={isCredit ? Sparkles : Gift} tone={isCredit ? 'success' : 'neutral'} />
      }
      title={entry.description}
      maxTitleLines={3}
      subtitle={formatDayAndTime(entry.createdAt, useNow())}
      trailing={
        <Text variant="price" color={isCredit ? 'success' : 'primary'}>
          {`${isCredit ? '+' : '−'}${formatInteger(Math.abs(entry.points))}`}
        </Text>
      }
    />
  );
}
