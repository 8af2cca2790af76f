import type { ListedAdminStore } from '@pasyal/core/contracts/admin/stores';
import type { BadgeProps } from '../components/Badge';

export const CATEGORY_LABELS: Record<ListedAdminStore['category'], string> = {
  food: 'Food',
  grocery: 'Grocery',
  gadgets: 'Gadgets',
  fashion: 'Fashion',
  essentials: 'Essentials',
  services: 'Services',
};

export function getStoreBadge({ active, paused }: ListedAdminStore): BadgeProps {
  if (!active) return { label: 'Hidden', tone: 'neutral' };
  return paused ? { label: 'Paused', tone: 'warning' } : { label: 'Visible', tone: 'success' };
}
