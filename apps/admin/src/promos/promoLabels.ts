import type { AdminPromo } from '@pasyal/core/contracts/admin/promos';

export const KIND_LABELS: Record<AdminPromo['kind'], string> = {
  banner: 'Home banner',
  sale: 'Sale event',
  news: 'News',
};
