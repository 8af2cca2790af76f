import {
  BASE_DISTANCE_KM,
  BASE_FEE_CENTAVOS,
  FEE_PER_EXTRA_KM_CENTAVOS,
} from '@pasyal/core/rules/deliveryFee';
import { CENTAVOS_PER_POINT } from '@pasyal/core/rules/loyalty';
import { formatLocalTime } from '@pasyal/core/rules/manilaTime';
import { formatPrice } from '@pasyal/core/rules/money';
import { PAYMENT_TIMEOUT_MINUTES } from '@pasyal/core/rules/orderDeadlines';
import { SAME_DAY_CUTOFF_TIME, SAME_DAY_MAX_DISTANCE_KM } from '@pasyal/core/rules/sameDay';
import { formatOpeningHours } from '@pasyal/core/rules/storeHours';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Phone from 'lucide-react-native/icons/phone';
import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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
import { spacing } from '../../design-system/tokens/layout';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { useMall } from '../../store/hooks';

const ANSWERS = {
  'How much is delivery?': `One fee per order, however many stores you buy from: ${formatPrice(BASE_FEE_CENTAVOS)} for the first ${BASE_DISTANCE_KM} km, then ${formatPrice(FEE_PER_EXTRA_KM_CENTAVOS)} for each started km. Pickup is free.`,
  'When will my order arrive?': `Today, if you order before ${formatLocalTime(SAME_DAY_CUTOFF_TIME)}, your address is within ${SAME_DAY_MAX_DISTANCE_KM} km and every item is same-day eligible. Otherwise tomorrow. Your cart tells you before you pay.`,
  'Can I cancel an order?':
    'Yes, until a store accepts it. Open the order and tap Cancel order. After that, call the mall desk.',
  'What if an item is out of stock?':
    'We refund that item to the way you paid, and the rest of your order continues. With cash on delivery, you simply pay less.',
  'My payment didn’t go through': `We hold your items for ${PAYMENT_TIMEOUT_MINUTES} minutes. Open the order and tap Retry payment. If you’re ever charged twice, we refund the extra payment automatically.`,
  'How do I pick up an order?':
    'When the store marks it ready, show the QR code in Orders at the counter. It works offline.',
  'Why can’t I order from my mall?':
    'Delivery and pickup are available at Full service malls. Deals, Rewards, events and communities work at every mall.',
  'How do I earn points?': `Link your Pasyal Rewards card in the Mall tab. You earn 1 point for every full ${formatPrice(CENTAVOS_PER_POINT)} you spend at each store in a completed order.`,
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
                    <Text variant="small" color="secondary" style={styles.answer}>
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

const styles = StyleSheet.create({ answer: { marginTop: -spacing.sm, marginBottom: spacing.sm } });
