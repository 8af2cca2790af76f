import type { AuditEntry } from '@pasyal/core/contracts/admin/audit';
import { timestampSchema } from '@pasyal/core/contracts/fields';
import { formatPesos } from '@pasyal/core/rules/money';
import { formatInteger } from '@pasyal/core/rules/text';
import type { BadgeProps } from '../components/Badge';
import { formatDateTime } from '../formatDates';

export const RESOURCE_LABELS: Record<string, string> = {
  orders: 'Order',
  refunds: 'Refund',
  malls: 'Mall',
  brands: 'Brand',
  stores: 'Store',
  products: 'Product',
  'installment-plans': 'Installment plan',
  imports: 'Import',
  promos: 'Promo or news',
  coupons: 'Coupon',
  vouchers: 'Voucher',
  'loyalty-cards': 'Loyalty card',
  'member-offers': 'Member offer',
  events: 'Event',
  communities: 'Community',
  posts: 'Post',
  'parking-tickets': 'Parking ticket',
  staff: 'Staff',
};

const ACTION_BADGES: Record<string, BadgeProps> = {
  create: { label: 'Created', tone: 'success' },
  update: { label: 'Updated', tone: 'info' },
  delete: { label: 'Deleted', tone: 'error' },
  archive: { label: 'Archived', tone: 'error' },
  cancel: { label: 'Cancelled', tone: 'error' },
  checkIn: { label: 'Checked in', tone: 'success' },
  undoCheckIn: { label: 'Undid check-in', tone: 'warning' },
  removeGuest: { label: 'Removed guest', tone: 'error' },
  adjust: { label: 'Adjusted', tone: 'warning' },
  unlink: { label: 'Unlinked', tone: 'warning' },
  dispatch: { label: 'Dispatched', tone: 'info' },
  complete: { label: 'Completed', tone: 'success' },
  retry: { label: 'Retried', tone: 'warning' },
  import: { label: 'Imported', tone: 'success' },
  export: { label: 'Exported', tone: 'neutral' },
};

/** Labels of the fields whose names do not read well as words. */
const FIELD_LABELS: Record<string, string> = {
  lat: 'Latitude',
  lng: 'Longitude',
  skus: 'SKUs',
  imageUrls: 'Photos',
  brandIds: 'Brands',
  installmentPlanIds: 'Installment plans',
  minSpend: 'Minimum spend',
  totalQty: 'Quantity',
  validTo: 'Valid until',
  ticketNo: 'Ticket number',
};

/** Converts `sameDayEligible` to "Same day eligible". */
function convertToWords(identifier: string): string {
  const words = identifier.replace(/_|(?=[A-Z])/g, ' ').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function getActionBadge(action: string): BadgeProps {
  return ACTION_BADGES[action] ?? { label: convertToWords(action), tone: 'neutral' };
}

/** `path` is a field's name, preceded by a SKU and a dot for the field of a variant. */
function getFieldLabel(path: string): string {
  const dotIndex = path.lastIndexOf('.');
  const field = path.slice(dotIndex + 1);
  const label = FIELD_LABELS[field] ?? convertToWords(field.replace(/(Centavos|Id|Url|Pct)$/, ''));
  return dotIndex < 0 ? label : `${label} (${path.slice(0, dotIndex)})`;
}

function formatNumber(path: string, value: number): string {
  if (/(Centavos|minSpend)$/.test(path)) return formatPesos(value);
  if (path.endsWith('Pct')) return `${value}%`;
  return Number.isInteger(value) ? formatInteger(value) : String(value);
}

function formatValue(path: string, value: unknown): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') return formatNumber(path, value);
  if (Array.isArray(value) && value.length > 0)
    return /(Ids|Urls)$/.test(path) ? `${value.length} selected` : value.join(', ');
  if (typeof value !== 'string' || value === '') return 'None';
  if (/(Id|Url)$/.test(path)) return 'Selected';
  if (path.endsWith('.status')) return convertToWords(value);
  return timestampSchema.safeParse(value).success ? formatDateTime(value) : value;
}

export interface ChangeText {
  id: string;
  label: string;
  /** Null if the log has no readable values, as for personal data or a replaced image. */
  from: string | null;
  to: string;
}

export function describeChanges({ changes, action }: AuditEntry): ChangeText[] {
  return Object.entries(changes).flatMap(([path, change]) => {
    const field = { id: path, label: getFieldLabel(path) };
    const from = formatValue(path, change.from);
    const to = formatValue(path, change.to);
    if (from === to && action === 'create') return [];
    return [from === to ? { ...field, from: null, to: 'Changed' } : { ...field, from, to }];
  });
}

/** Returns the entry's changes as one line, such as "Stock: 10 → 25". */
export function summarizeChanges(entry: AuditEntry): string {
  if (entry.action === 'create') return '';
  return describeChanges(entry)
    .map(({ label, from, to }) =>
      from === null || from === 'None' ? `${label}: ${to}` : `${label}: ${from} → ${to}`,
    )
    .join(' · ');
}
