import { Link } from '@mui/material';
import type { Order } from '@pasyal/core/contracts/orders';
import { formatAddress, formatAddressLabel } from '@pasyal/core/rules/address';
import { formatMobileNumber } from '@pasyal/core/rules/mobileNumber';
import { Bike, MapPin, UserRound } from 'lucide-react';
import type { ReactElement } from 'react';
import { DetailRow } from '../components/DetailRow';

type Contacts = Pick<
  Order,
  'contactName' | 'contactPhone' | 'address' | 'distanceKm' | 'riderName' | 'riderPhone'
>;

function PhoneLink({ phone }: { phone: string }): ReactElement {
  return (
    <Link href={`tel:${phone}`} sx={{ fontWeight: 500 }}>
      {formatMobileNumber(phone)}
    </Link>
  );
}

/** The shopper, and for a delivery its address and rider. */
export function ContactRows({ order }: { order: Contacts }): ReactElement {
  const { contactName, contactPhone, address, distanceKm, riderName, riderPhone } = order;
  return (
    <>
      <DetailRow
        Icon={UserRound}
        title={contactName ?? 'Deleted account'}
        detail={contactPhone && <PhoneLink phone={contactPhone} />}
      />
      {address && (
        <DetailRow
          Icon={MapPin}
          title={formatAddressLabel(address, distanceKm)}
          detail={[formatAddress(address), address.landmark].filter(Boolean).join(' · ')}
        />
      )}
      {riderPhone && (
        <DetailRow
          Icon={Bike}
          title={`Rider: ${riderName}`}
          detail={<PhoneLink phone={riderPhone} />}
        />
      )}
    </>
  );
}
