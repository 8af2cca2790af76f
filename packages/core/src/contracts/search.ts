import { z } from 'zod';
import {
  mallOrStoreCheck,
  productListFields,
  productSummarySchema,
  storeSummarySchema,
} from './catalog';
import { defineEndpoint } from './endpoint';
import { createPageSchema, createTextSchema } from './fields';

export const MAX_QUERY_LENGTH = 100;

const searchResultsSchema = createPageSchema(productSummarySchema).extend({
  /** Matching stores. Empty after the first page and in a search within one store. */
  stores: z.array(storeSummarySchema),
  /** Set when `query` matched nothing and the results are those of this spelling. */
  correctedQuery: z.string().nullable(),
});
export type SearchResults = z.infer<typeof searchResultsSchema>;

export const searchEndpoints = {
  searchCatalog: defineEndpoint({
    method: 'get',
    path: '/search',
    access: 'public',
    summary: 'Search the products and stores of a mall. An empty query applies only the filters',
    request: z
      .object({ query: createTextSchema(MAX_QUERY_LENGTH).default(''), ...productListFields })
      .check(mallOrStoreCheck),
    response: searchResultsSchema,
  }),
};
