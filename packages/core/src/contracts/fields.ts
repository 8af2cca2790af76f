import { z } from 'zod';
import { normalizeMobileNumber } from '../rules/mobileNumber';

// Forms display these messages beside their fields, so they are in the user's words.

const MAX_AMOUNT_CENTAVOS = 1_000_000_000;
const MAX_PAGE_SIZE = 50;

const yearCheck = z.refine<string>(text => text.startsWith('2'), 'Enter a year from 2000 to 2999');

/** In lower case, as PostgreSQL returns it, so that IDs can be compared as strings. */
export const idSchema = z.uuid().toLowerCase();
export const emptySchema = z.object({});
export const timestampSchema = z.iso.datetime({ offset: true }).check(yearCheck);
/** A calendar date in Manila, `yyyy-MM-dd`. */
export const localDateSchema = z.iso.date().check(yearCheck);
/** A time of day in Manila, `HH:mm`. */
export const localTimeSchema = z.iso.time({ precision: -1 });
export const centavosSchema = z.int().min(0);
/** An amount that a caller enters, as opposed to one that the server calculates. */
export const enteredCentavosSchema = centavosSchema.max(
  MAX_AMOUNT_CENTAVOS,
  'Enter ₱10,000,000 or less',
);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
/** A URL returned by `POST /media`, relative to the API's origin. */
export const imageUrlSchema = z.string().regex(/^\/media\/[0-9a-f]{32}\.webp$/, 'Upload an image');
export const queryBooleanSchema = z.union([z.boolean(), z.stringbool()]);

/** Trimmed text of up to `maxLength` characters. PostgreSQL stores no NUL or lone surrogate. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use ${maxLength} characters or fewer`)
    .refine(text => !/[\0\ud800-\udfff]/u.test(text), 'Remove the unsupported characters');
}

export const mobileNumberSchema = z
  .string()
  .max(32, 'Enter a mobile number like 0917 123 4567')
  .overwrite(normalizeMobileNumber)
  .regex(/^\+63[89]\d{9}$/, 'Enter a mobile number like 0917 123 4567');

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { error: 'Use 254 characters or fewer', abort: true })
  .regex(z.regexes.email, 'Enter an email like name@example.com');

/** Request fields of a keyset-paged list. */
export const pageRequestFields = {
  cursor: z.string().max(1_000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(20),
};

export interface PageRequest {
  cursor?: string;
  limit: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
