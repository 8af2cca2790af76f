import type { OrderMode, OrderStatus } from '@pasyal/core/contracts/enums';
import type { Order, SubOrder } from '@pasyal/core/contracts/orders';
import { formatInManila, formatTime, getLocalDate } from '@pasyal/core/rules/manilaTime';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../design-system/components/Icon';
import { Column } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { createThemedStyles } from '../../design-system/theme';
import { palette } from '../../design-system/tokens/colors';
import { radius, spacing } from '../../design-system/tokens/layout';

/** Four labels share one line. */
const MAX_FONT_SCALE = 1.3;

interface Step {
  status: OrderStatus;
  label: string;
}

const PLACED_STEP: Step = { status: 'pending', label: 'Placed' };
const ACCEPTED_STEP: Step = { status: 'accepted', label: 'Accepted' };
const READY_STEP: Step = { status: 'ready', label: 'Ready' };

/** A delivery has five statuses and the width fits four, so Accepted replaces Placed. */
function listSteps(mode: OrderMode, status: OrderStatus): Step[] {
  if (mode === 'pickup')
    return [PLACED_STEP, ACCEPTED_STEP, READY_STEP, { status: 'completed', label: 'Picked up' }];
  return [
    status === 'pending' ? PLACED_STEP : ACCEPTED_STEP,
    READY_STEP,
    { status: 'out_for_delivery', label: 'On the way' },
    { status: 'completed', label: 'Delivered' },
  ];
}

/** Returns when the sub-order entered `status`, with the date if it is not the order's. */
function formatStepTime(order: Order, subOrder: SubOrder, status: OrderStatus): string | undefined {
  const event = status === 'pending' ? order : subOrder.events.find(item => item.status === status);
  if (!event) return undefined;
  return getLocalDate(event.createdAt) === getLocalDate(order.createdAt)
    ? formatTime(event.createdAt)
    : `${formatTime(event.createdAt)}\n${formatInManila(event.createdAt, 'MMM d')}`;
}

function StepMarker({
  isReached,
  isCurrent,
}: Record<'isReached' | 'isCurrent', boolean>): ReactNode {
  const styles = useStyles();
  if (isCurrent) {
    return (
      <View style={[styles.marker, styles.currentMarker]}>
        <View style={styles.dot} />
      </View>
    );
  }
  return (
    <View style={[styles.marker, isReached && styles.reached]}>
      {isReached && <Icon icon={Check} color="white" size={14} />}
    </View>
  );
}

export function StatusTimeline({
  order,
  subOrder,
}: {
  order: Order;
  subOrder: SubOrder;
}): ReactNode {
  const styles = useStyles();
  const steps = listSteps(order.mode, subOrder.status);
  const currentIndex = steps.findIndex(step => step.status === subOrder.status);

  /** Renders half of the line that ends at the step `endIndex`. */
  function renderConnector(endIndex: number): ReactNode {
    const isOutside = endIndex === 0 || endIndex === steps.length;
    const isReached = endIndex <= currentIndex;
    return (
      <View style={[styles.connector, isReached && styles.reached, isOutside && styles.hidden]} />
    );
  }

  return (
    <View style={styles.timeline}>
      {steps.map(({ status, label }, index) => {
        const time = formatStepTime(order, subOrder, status);
        const isReached = index <= currentIndex;
        return (
          <Column
            key={status}
            fill
            accessible
            role="group"
            aria-label={`${label}: ${time ?? 'not yet'}`}
          >
            <View style={styles.track}>
              {renderConnector(index)}
              <StepMarker
                isReached={isReached}
                isCurrent={index === currentIndex && status !== 'completed'}
              />
              {renderConnector(index + 1)}
            </View>
            <Text
              variant="footnoteBold"
              color={isReached ? 'primary' : 'tertiary'}
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {label}
            </Text>
            {time !== undefined && (
              <Text
                variant="footnote"
                color="tertiary"
                align="center"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {time}
              </Text>
            )}
          </Column>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  timeline: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  track: { flexDirection: 'row', alignItems: 'center', height: 32 },
  connector: { flex: 1, height: 3, backgroundColor: colors.track },
  marker: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  currentMarker: {
    width: 32,
    height: 32,
    borderWidth: spacing.xs,
    borderColor: colors.tone.warning,
    backgroundColor: palette.gold,
  },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: palette.ink },
  reached: { backgroundColor: palette.green },
  hidden: { opacity: 0 },
}));
