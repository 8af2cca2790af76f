import type { NotificationTopic } from '@pasyal/core/contracts/enums';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SquareParking from 'lucide-react-native/icons/square-parking';
import type { Tone } from '../../design-system/tokens/colors';

export const TOPICS: Record<
  NotificationTopic,
  { label: string; description: string; icon: LucideIcon; tone: Tone }
> = {
  orders: {
    label: 'Orders',
    description: 'Progress and refunds',
    icon: ShoppingBag,
    tone: 'info',
  },
  parking: {
    label: 'Parking',
    description: 'Payments and refunds',
    icon: SquareParking,
    tone: 'success',
  },
  events: {
    label: 'Events',
    description: 'Changes to your events',
    icon: CalendarDays,
    tone: 'error',
  },
  rewards: { label: 'Rewards', description: 'Points you earn', icon: Sparkles, tone: 'warning' },
};
