import { calculatePoints } from '@pasyal/core/rules/loyalty';
import { formatCount } from '@pasyal/core/rules/text';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { loyaltyEntries, loyaltyLinks } from '../../db/schema/loyalty';
import { notifyUsers } from '../notifications/notifyUsers';

interface CompletedSubOrder {
  userId: string;
  subOrderId: string;
  /** The subtotal after discounts, without refunded lines. */
  amountCentavos: number;
  /** Shown in the card's history, such as "Kusina Luntian, order 1042". */
  description: string;
  now: Date;
}

/** Credits the user's linked card, if any, and notifies them. A repeated `subOrderId` has no effect. */
export async function awardPoints(
  tx: Transaction,
  { userId, subOrderId, amountCentavos, description, now }: CompletedSubOrder,
): Promise<void> {
  const points = calculatePoints(amountCentavos);
  if (points === 0) return;
  const [link] = await tx.select().from(loyaltyLinks).where(eq(loyaltyLinks.userId, userId));
  if (!link) return;

  const { rowCount } = await tx
    .insert(loyaltyEntries)
    .values({ cardId: link.cardId, points, description, subOrderId, createdAt: now })
    .onConflictDoNothing({ target: loyaltyEntries.subOrderId });
  if (rowCount === 0) return;

  await notifyUsers(tx, [userId], {
    topic: 'rewards',
    title: `You earned ${formatCount(points, 'point')}`,
    body: description,
    link: 'loyalty',
    createdAt: now,
  });
}
