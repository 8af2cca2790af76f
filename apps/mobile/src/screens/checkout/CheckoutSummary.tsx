import type { Cart, CartGroup } from '@pasyal/core/contracts/carts';
import type { ReactNode } from 'react';
import { AddressRow } from '../../components/AddressRow';
import { formatLineName } from '../../components/formatLineName';
import { LineImage } from '../../components/LineImage';
import { Card } from '../../design-system/components/Card';
import { Divider } from '../../design-system/components/Divider';
import { ListRow } from '../../design-system/components/ListRow';

function GroupRow({ group: { store, lines } }: { group: CartGroup }): ReactNode {
  const [firstLine, ...otherLines] = lines;
  if (!firstLine) return null;
  const qtyPrefix = firstLine.qty > 1 ? `${firstLine.qty} × ` : '';
  const otherLinesSuffix = otherLines.length > 0 ? ` and ${otherLines.length} more` : '';
  return (
    <ListRow
      leading={<LineImage url={firstLine.imageUrl} size={42} />}
      title={qtyPrefix + formatLineName(firstLine) + otherLinesSuffix}
      subtitle={[store.brand.name, store.location].filter(Boolean).join(' · ')}
    />
  );
}

/** One row for each store, and the address of a delivery. */
export function CheckoutSummary({ cart }: { cart: Cart }): ReactNode {
  return (
    <Card>
      {cart.groups.map(group => (
        <GroupRow key={group.store.id} group={group} />
      ))}
      {cart.mode === 'delivery' && cart.address && (
        <>
          <Divider />
          <AddressRow address={cart.address} distanceKm={cart.distanceKm} />
        </>
      )}
    </Card>
  );
}
