import {
  ArrowDownUp,
  Bike,
  Building2,
  CalendarClock,
  CalendarDays,
  History,
  LayoutDashboard,
  Megaphone,
  MessagesSquare,
  Package,
  ReceiptText,
  Sparkles,
  SquareParking,
  Store,
  Tag,
  Ticket,
  TicketPercent,
  Undo2,
  UsersRound,
  type LucideIcon,
} from 'lucide-react';

export interface MenuEntry {
  label: string;
  Icon: LucideIcon;
  path: string;
  /** The path of the page's second tab, on which this entry is active too. */
  tabPath?: string;
}

export const MENU_GROUPS: { title?: string; entries: MenuEntry[] }[] = [
  {
    entries: [
      { label: 'Overview', Icon: LayoutDashboard, path: '/' },
      { label: 'Orders', Icon: ReceiptText, path: '/orders' },
      { label: 'Dispatch', Icon: Bike, path: '/dispatch' },
      { label: 'Refunds', Icon: Undo2, path: '/refunds' },
    ],
  },
  {
    title: 'Catalog',
    entries: [
      { label: 'Malls', Icon: Building2, path: '/malls' },
      { label: 'Brands', Icon: Tag, path: '/brands' },
      { label: 'Stores', Icon: Store, path: '/stores' },
      { label: 'Products', Icon: Package, path: '/products' },
      { label: 'Installment plans', Icon: CalendarClock, path: '/installment-plans' },
      { label: 'Import and export', Icon: ArrowDownUp, path: '/imports' },
    ],
  },
  {
    title: 'Marketing',
    entries: [
      { label: 'Promos and news', Icon: Megaphone, path: '/promos' },
      { label: 'Coupons', Icon: TicketPercent, path: '/coupons' },
      { label: 'Vouchers', Icon: Ticket, path: '/vouchers' },
      { label: 'Loyalty', Icon: Sparkles, path: '/loyalty-cards', tabPath: '/member-offers' },
    ],
  },
  {
    title: 'Mall',
    entries: [
      { label: 'Events', Icon: CalendarDays, path: '/events' },
      { label: 'Communities', Icon: MessagesSquare, path: '/communities', tabPath: '/posts' },
      { label: 'Parking', Icon: SquareParking, path: '/parking-tickets' },
      { label: 'Staff', Icon: UsersRound, path: '/staff' },
      { label: 'Audit log', Icon: History, path: '/audit-entries' },
    ],
  },
];
