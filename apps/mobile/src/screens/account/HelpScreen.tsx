import { formatOpeningHours } from '@pasyal/core/rules/storeHours';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Phone from 'lucide-react-native/icons/phone';
import { Fragment, useState, type ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Card } from '../../design-system/components/Card';
import { Divider } from '../../design-system/components/Divider';
import { Icon } from '../../design-system/components/Icon';
import { ListRow } from '../../design-system/components/ListRow';
import { SectionHeader } from '../../design-system/components/SectionHeader';
import { Column } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { useMall } from '../../store/hooks';

const ANSWERS = {
  'How much is delivery?':
    'One fee per order, however many stores you buy from: ₱59 for the first 3 km, then ₱10 for each started km. Pickup is free.',
  'When will my order arrive?':
    'Today, if you order before 7:00 PM, your address is within 10 km and every item is same-day eligible. Otherwise tomorrow. Your cart tells you before you pay.',
  'Can I cancel an order?':
    'Yes, until a store accepts it. Open the order and tap Cancel order. After that, call the mall desk.',
  'What if an item is out of stock?':
    'We refund that item to the way you paid, and the rest of your order continues. With cash on delivery, you simply pay less.',
  'My payment didn’t go through':
    'We hold your items for 30 minutes. Open the order and tap Retry payment. If you’re ever charged twice, we refund the extra payment automatically.',
  'How do I pick up an order?':
    'When the store marks it ready, show the QR code in Orders at the counter. It works offline.',
  'Why can’t I order from my mall?':
    'Delivery and pickup are available at Full service malls. Deals, Rewards, events and communities work at every mall.',
  'How do I earn points?':
    'Link your Pasyal Rewards card in the Mall tab. You earn 1 point for every full ₱200 you spend at each store in a completed order.',
};

export function HelpScreen(): ReactNode {
  const mall = useMall();
  const callNumber = usePhoneCall();
  const [openQuestion, setOpenQuestion] = useState(Object.keys(ANSWERS)[0]);
  const { deskPhone } = mall;

  return (
    <Screen>
      <Header title="Help" subtitle={mall.name} />
      <ScreenScrollView>
        {deskPhone !== null && (
          <Card>
            <ListRow
              icon={Phone}
              title="Call the mall desk"
              subtitle={`${deskPhone} · ${formatOpeningHours(mall)}`}
              onPress={() => callNumber(deskPhone)}
            />
          </Card>
        )}
        <SectionHeader title="Common questions" />
        <Card>
          <Column gap="sm">
            {Object.entries(ANSWERS).map(([question, answer], index) => {
              const isOpen = question === openQuestion;
              return (
                <Fragment key={question}>
                  {index > 0 && <Divider />}
                  <ListRow
                    title={question}
                    aria-expanded={isOpen}
                    trailing={<Icon icon={isOpen ? ChevronUp : ChevronDown} color="tertiary" />}
                    onPress={() => setOpenQuestion(isOpen ? undefined : question)}
                  />
                  {isOpen && (
                    <Text variant="small" color="secondary">
                      {answer}
                    </Text>
                  )}
                </Fragment>
              );
            })}
          </Column>
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
