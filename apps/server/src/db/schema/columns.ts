import { bigint, timestamp, uuid } from 'drizzle-orm/pg-core';

/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers row types from the builder types. */

export const createIdColumn = () => uuid().primaryKey().defaultRandom();

/** Millisecond precision, so that a value survives the round trip through a Date or a cursor. */
export const createTimestampColumn = () => timestamp({ withTimezone: true, precision: 3 });

export const createCentavosColumn = () => bigint({ mode: 'number' });
