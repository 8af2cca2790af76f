import { DELETION_GRACE_DAYS } from '@pasyal/core/contracts/privacy';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useRequestDeletionMutation } from '../../api/account';
import { ConfirmRequestSheet } from '../../components/ConfirmRequestSheet';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SubmitButton } from '../../components/SubmitButton';
import { BottomBar } from '../../design-system/components/BottomBar';
import { Card } from '../../design-system/components/Card';
import { IconTile } from '../../design-system/components/IconTile';
import { ListRow } from '../../design-system/components/ListRow';
import { Notice } from '../../design-system/components/Notice';
import { SectionHeader } from '../../design-system/components/SectionHeader';

const DELETED_ITEMS = [
  { icon: UserRound, title: 'Your details', subtitle: 'Name, number, email, addresses and notes' },
  {
    icon: TicketPercent,
    title: 'Coupons and Rewards',
    subtitle: 'Unused coupons, vouchers and your card link',
  },
  {
    icon: CalendarDays,
    title: 'Your activity',
    subtitle: 'Favorites, registrations and communities',
  },
];

export function DeleteAccountScreen(): ReactNode {
  const [requestDeletion] = useRequestDeletionMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen>
      <Header title="Delete account" />
      <ScreenScrollView>
        <Notice
          tone="warning"
          icon={Clock}
          title="Your data is removed within 30 days"
          message={`If you change your mind, sign in within ${DELETION_GRACE_DAYS} days to keep your account.`}
        />
        <SectionHeader title="What goes" />
        <Card>
          {DELETED_ITEMS.map(({ icon, ...text }) => (
            <ListRow key={text.title} leading={<IconTile icon={icon} tone="error" />} {...text} />
          ))}
        </Card>
        <SectionHeader title="What stays" />
        <Card>
          <ListRow
            icon={ReceiptText}
            title="Order and payment records"
            subtitle="Items and amounts, without anything that identifies you"
          />
          <ListRow
            icon={ShoppingBag}
            title="Orders in progress"
            subtitle="They continue, and refunds still reach you. Note their codes first."
          />
        </Card>
      </ScreenScrollView>
      <BottomBar>
        <SubmitButton
          variant="danger"
          label="Delete my account"
          onPress={() => setIsConfirming(true)}
        />
      </BottomBar>
      <ConfirmRequestSheet
        isOpen={isConfirming}
        title="Delete your account?"
        message="You’ll be signed out on every device now, and your details, coupons and activity will be removed."
        confirmLabel="Yes, delete my account"
        cancelLabel="Keep my account"
        onConfirm={() => requestDeletion({}).unwrap()}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
