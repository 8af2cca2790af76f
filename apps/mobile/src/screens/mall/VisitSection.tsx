import type { Mall } from '@pasyal/core/contracts/malls';
import { isTicketUsable } from '@pasyal/core/rules/eventState';
import { formatCount } from '@pasyal/core/rules/text';
import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useListRegistrationsQuery } from '../../api/events';
import { Card } from '../../design-system/components/Card';
import { ListRow } from '../../design-system/components/ListRow';
import { SectionHeader } from '../../design-system/components/SectionHeader';
import { useNow } from '../../hooks/useNow';
import { usePhoneCall } from '../../hooks/usePhoneCall';

export function VisitSection({ mall: { deskPhone } }: { mall: Mall }): ReactNode {
  const navigation = useNavigation();
  const callNumber = usePhoneCall();
  const now = useNow();
  const { data: registrations = [] } = useListRegistrationsQuery({});
  const ticketCount = registrations.filter(({ event }) => isTicketUsable(event, now)).length;

  return (
    <>
      <SectionHeader title="Your visit" />
      <Card>
        <ListRow
          icon={Ticket}
          title="My registrations"
          subtitle={
            ticketCount > 0 ? formatCount(ticketCount, 'upcoming event') : 'Your event tickets'
          }
          onPress={() => navigation.navigate('MyRegistrations')}
        />
        <ListRow
          icon={ReceiptText}
          title="Parking receipts"
          subtitle="What you paid, at every mall"
          onPress={() => navigation.navigate('ParkingReceipts')}
        />
        {deskPhone ? (
          <ListRow
            icon={Phone}
            title="Call the mall desk"
            subtitle={deskPhone}
            onPress={() => callNumber(deskPhone)}
          />
        ) : null}
      </Card>
    </>
  );
}
