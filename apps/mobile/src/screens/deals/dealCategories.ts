import type { DealCategory } from '@pasyal/core/contracts/enums';
import type { IllustrationName } from '../../design-system/tokens/illustrations';

/** `illustration` is shown for a coupon without an image. */
export const DEAL_CATEGORY_APPEARANCE: Record<
  DealCategory,
  { label: string; illustration: IllustrationName }
> = {
  shopping: { label: 'Shopping', illustration: 'bags' },
  dining: { label: 'Dining', illustration: 'noodles' },
  entertainment: { label: 'Entertainment', illustration: 'ticket' },
  wellness: { label: 'Wellness', illustration: 'lotion' },
};
