import { IMPORT_COLUMNS } from '@pasyal/core/contracts/admin/importColumns';
import { MAX_ADJUSTMENT_POINTS, newCardSchema } from '@pasyal/core/contracts/admin/loyalty';
import { formatInteger } from '@pasyal/core/rules/text';
import { inArray } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../../../db/database';
import { loyaltyCards, type LoyaltyCardRow } from '../../../db/schema/loyalty';
import { splitIntoBatches } from '../collections';
import type { ImportPlan, ParsedRow } from '../ImportPlan';
import { resolveCount } from '../resolveCount';
import { listCards, type CardValues, type CurrentCard } from './currentCards';

const rowSchema = newCardSchema.extend({ points: z.int().min(0).default(0) });

export type CardTarget = LoyaltyCardRow & { points: number; version: string | null };

function planCard(
  { rowNumber, values }: ParsedRow<CardValues>,
  current: CurrentCard | undefined,
  plan: ImportPlan<CardTarget>,
): void {
  const { count: points, conflict } = resolveCount(
    { entered: values.points, exported: values.exportedPoints, current: current?.points },
    IMPORT_COLUMNS.loyaltyCards.exportedPoints.label,
  );
  if (conflict) plan.addError(rowNumber, 'points', conflict);
  const fields = plan.validateRow(rowNumber, rowSchema, { ...current, ...values, points });
  if (!fields) return;

  if (Math.abs(fields.points - (current?.points ?? 0)) > MAX_ADJUSTMENT_POINTS)
    plan.addError(
      rowNumber,
      'points',
      `Change a balance by ${formatInteger(MAX_ADJUSTMENT_POINTS)} points or fewer`,
    );
  plan.addTarget(
    rowNumber,
    { ...fields, id: current?.id ?? plan.createId(), version: current?.version ?? null },
    current,
  );
}

export async function planCards(
  db: Queryable,
  rows: ParsedRow<CardValues>[],
  plan: ImportPlan<CardTarget>,
): Promise<void> {
  const getCardNumber = ({ values }: ParsedRow<CardValues>): string => values.cardNumber ?? '';
  for (const batch of splitIntoBatches(plan.removeDuplicates(rows, 'cardNumber', getCardNumber))) {
    const cards = await listCards(db, inArray(loyaltyCards.cardNumber, batch.map(getCardNumber)));
    const cardsByNumber = new Map(cards.map(card => [card.cardNumber, card]));
    for (const row of batch) planCard(row, cardsByNumber.get(getCardNumber(row)), plan);
  }
}
