import { z } from 'zod';
import { createTextSchema } from '../fields';

/** Bounds the cost of an offset. Rows beyond it are reached by searching, filtering or sorting. */
export const MAX_PAGE_NUMBER = 400;
const MAX_PAGE_SIZE = 100;

const listRequestSchema = z.object({
  q: createTextSchema(100).default(''),
  page: z.coerce.number<number>().int().min(1).max(MAX_PAGE_NUMBER).default(1),
  perPage: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(25),
  order: z.enum(['ASC', 'DESC']).default('ASC'),
});
export type ListRequest = z.output<typeof listRequestSchema>;

/** Request fields of every admin list. Each list adds its filters and a `sort` enum. */
export const listRequestFields = listRequestSchema.shape;

/** One page of an admin list. It has no total, because counting a large table is slow. */
export interface List<Item> {
  items: Item[];
  hasNextPage: boolean;
}

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; hasNextPage: z.ZodBoolean }> {
  return z.object({ items: z.array(itemSchema), hasNextPage: z.boolean() });
}
