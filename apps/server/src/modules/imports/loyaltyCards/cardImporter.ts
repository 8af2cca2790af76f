import { IMPORT_COLUMNS } from '@pasyal/core/contracts/admin/importColumns';
import { formatMobileNumber } from '@pasyal/core/rules/mobileNumber';
import { formatCode } from '@pasyal/core/rules/text';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../../../db/database';
import { loyaltyCards } from '../../../db/schema/loyalty';
import { cardNumberCell } from '../cells/cardNumberCell';
import { countCell } from '../cells/numberCells';
import { nullableTextCell } from '../cells/textCells';
import type { Importer } from '../Importer';
import { serializeTargets, type PlannedChange } from '../ImportPlan';
import { lockVersions } from '../recordVersions';
import { cardVersion, exportCards, type CardValues } from './currentCards';
import { planCards, type CardTarget } from './planCards';

function lockCards(tx: Transaction, changes: PlannedChange<CardTarget>[]): Promise<void> {
  const targets = changes.map(change => change.target);
  return lockVersions(tx, loyaltyCards, cardVersion, targets);
}

/** A ledger entry adds the previewed difference, so points earned since the preview are kept. */
async function writeCards(
  tx: Transaction,
  changes: PlannedChange<CardTarget>[],
  now: Date,
): Promise<void> {
  await tx.execute(sql`
    insert into loyalty_cards (id, card_number, holder_name, holder_phone, holder_email)
    select * from json_to_recordset(${serializeTargets(changes)})
      as (id uuid, "cardNumber" text, "holderName" text, "holderPhone" text, "holderEmail" text)
    on conflict (id) do update set
      holder_name = excluded.holder_name, holder_phone = excluded.holder_phone,
      holder_email = excluded.holder_email`);

  const entries = changes.map(({ target, previous }) => ({
    cardId: target.id,
    points: previous ? target.points - (previous.points ?? target.points) : target.points,
    description: previous ? 'Balance adjustment' : 'Opening balance',
  }));
  await tx.execute(sql`
    insert into loyalty_entries (card_id, points, description, created_at)
    select *, ${now}::timestamptz from json_to_recordset(${JSON.stringify(entries)})
      as ("cardId" uuid, points integer, description text)
    where points <> 0`);
}

export const cardImporter: Importer<CardValues, CardTarget> = {
  columns: IMPORT_COLUMNS.loyaltyCards,
  cellTypes: {
    cardNumber: cardNumberCell,
    holderName: nullableTextCell,
    holderPhone: { ...nullableTextCell, formatCell: formatMobileNumber },
    holderEmail: nullableTextCell,
    points: countCell,
    exportedPoints: countCell,
  },
  describeTarget: ({ cardNumber, holderName }) => ({
    label: formatCode(cardNumber, 4),
    detail: holderName ?? '',
  }),
  exportRecords: exportCards,
  planChanges: planCards,
  lockBatch: lockCards,
  writeBatch: writeCards,
};
