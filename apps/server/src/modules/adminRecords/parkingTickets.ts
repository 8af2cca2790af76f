import type { List } from '@pasyal/core/contracts/admin/lists';
import {
  adminParkingTicketEndpoints,
  type AdminParkingTicket,
} from '@pasyal/core/contracts/admin/parkingTickets';
import type { RecordId } from '@pasyal/core/contracts/admin/records';
import { normalizeCode } from '@pasyal/core/rules/text';
import { and, between, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';
import { matchFilter, matchPresence, selectList, type RowQuery } from '../../db/adminLists';
import type { Queryable, Transaction } from '../../db/database';
import { formatTimestampColumn } from '../../db/dateColumns';
import { malls } from '../../db/schema/malls';
import { parkingSessions, parkingTickets } from '../../db/schema/parking';
import { requireFound } from '../../errors';
import { defineRoute, type Route } from '../../http/defineRoute';
import {
  deleteRecord,
  insertRecord,
  lockReference,
  lockRow,
  requireNoDependent,
  updateRecord,
} from './rows';
import { createFieldError, runAuditedChange, type AdminRequest } from './runAuditedChange';

type Endpoints = typeof adminParkingTicketEndpoints;

const MAX_TICKET_NO_LENGTH = 32;

function selectTickets(db: Queryable, condition?: SQL): RowQuery<AdminParkingTicket> {
  const { entryAt, exitAt, ...columns } = getTableColumns(parkingTickets);
  const { feeCentavos, ticketId, paidAt } = parkingSessions;
  return db
    .select({
      ...columns,
      entryAt: formatTimestampColumn(entryAt),
      exitAt: formatTimestampColumn(exitAt),
      mallName: malls.name,
      paidCentavos: sql<number>`(
        select coalesce(sum(${feeCentavos}), 0)::bigint from ${parkingSessions}
        where ${ticketId} = ${parkingTickets.id} and ${paidAt} is not null)`,
    })
    .from(parkingTickets)
    .innerJoin(malls, eq(malls.id, parkingTickets.mallId))
    .where(condition);
}

/** `q` matches the start of a ticket number. A range uses the index in any collation. */
function listTickets({
  context,
  input,
}: AdminRequest<Endpoints['list']>): Promise<List<AdminParkingTicket>> {
  const { id, ticketNo, mallId, exitAt } = parkingTickets;
  const prefix = normalizeCode(input.q);
  const condition = and(
    prefix ? between(ticketNo, prefix, prefix.padEnd(MAX_TICKET_NO_LENGTH, 'Z')) : undefined,
    matchFilter(mallId, input.mallId),
    matchPresence(exitAt, input.exited),
  );
  return selectList(selectTickets(context.db, condition), input, [parkingTickets[input.sort], id]);
}

async function getTicket({
  context,
  input,
}: AdminRequest<Endpoints['get']>): Promise<AdminParkingTicket> {
  const [ticket] = await selectTickets(context.db, eq(parkingTickets.id, input.id));
  return requireFound(ticket, `ticketId ${input.id}`);
}

async function validateTicket(
  tx: Transaction,
  { id, mallId, ticketNo, entryAt, exitAt }: typeof parkingTickets.$inferInsert,
  now: Date,
): Promise<void> {
  if (entryAt > now) throw createFieldError('entryAt', 'Choose a time in the past');
  if (exitAt && entryAt > exitAt)
    throw createFieldError('entryAt', 'Choose a time before the exit');
  if (exitAt) return;
  const openTickets = await tx
    .select({ id: parkingTickets.id })
    .from(parkingTickets)
    .where(
      and(
        eq(parkingTickets.ticketNo, ticketNo),
        eq(parkingTickets.mallId, mallId),
        isNull(parkingTickets.exitAt),
      ),
    );
  if (openTickets.some(ticket => ticket.id !== id))
    throw createFieldError('ticketNo', 'A vehicle with this ticket is still parked');
}

function createTicket(request: AdminRequest<Endpoints['create']>): Promise<RecordId> {
  const values = { ...request.input, entryAt: new Date(request.input.entryAt) };
  return runAuditedChange(request, 'parking-tickets', async (tx, now) => {
    const mall = await lockReference(tx, malls, values.mallId, 'mallId');
    if (!mall.parkingEnabled)
      throw createFieldError('mallId', 'Turn on parking payments for this mall first');
    await validateTicket(tx, values, now);
    const change = await insertRecord(tx, parkingTickets, values);
    return { ...change, recordLabel: values.ticketNo };
  });
}

function updateTicket(request: AdminRequest<Endpoints['update']>): Promise<RecordId> {
  const { id, ticketNo, entryAt } = request.input;
  const values = { ticketNo, entryAt: new Date(entryAt) };
  return runAuditedChange(request, 'parking-tickets', async (tx, now) => {
    const ticket = await lockRow(tx, parkingTickets, id);
    await validateTicket(tx, { ...ticket, ...values }, now);
    const change = await updateRecord(tx, parkingTickets, ticket, values);
    return { ...change, recordLabel: ticketNo };
  });
}

function recordExit(request: AdminRequest<Endpoints['recordExit']>): Promise<RecordId> {
  return runAuditedChange(request, 'parking-tickets', async (tx, now) => {
    const ticket = await lockRow(tx, parkingTickets, request.input.id);
    const change = await updateRecord(tx, parkingTickets, ticket, { exitAt: ticket.exitAt ?? now });
    return { ...change, recordLabel: ticket.ticketNo };
  });
}

function deleteTicket(request: AdminRequest<Endpoints['delete']>): Promise<RecordId> {
  const { id } = request.input;
  return runAuditedChange(request, 'parking-tickets', async tx => {
    const ticket = await lockRow(tx, parkingTickets, id, 'update');
    await requireNoDependent(
      tx,
      'parkingPayments',
      parkingSessions,
      eq(parkingSessions.ticketId, id),
    );
    return { ...(await deleteRecord(tx, parkingTickets, id)), recordLabel: ticket.ticketNo };
  });
}

export const parkingTicketRoutes: Route[] = [
  defineRoute(adminParkingTicketEndpoints.list, listTickets),
  defineRoute(adminParkingTicketEndpoints.get, getTicket),
  defineRoute(adminParkingTicketEndpoints.create, createTicket),
  defineRoute(adminParkingTicketEndpoints.update, updateTicket),
  defineRoute(adminParkingTicketEndpoints.recordExit, recordExit),
  defineRoute(adminParkingTicketEndpoints.delete, deleteTicket),
];
