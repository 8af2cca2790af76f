import { z } from 'zod';
import { defineEndpoint } from '../endpoint';
import { createTextSchema, idSchema, timestampSchema } from '../fields';
import { createListSchema, listRequestFields } from './lists';
import { recordIdSchema } from './records';

export const MAX_IMPORT_BYTES = 50 * 1024 * 1024;
export const MAX_UNZIPPED_WORKBOOK_BYTES = 150 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 150_000;
export const MAX_IMPORT_ERROR_COUNT = 1_000;
export const IMPORT_RETENTION_DAYS = 7;
export const IMPORT_PAGE_SIZE = 10;
export const MAX_COPY_TARGET_COUNT = 100;

export const importKindSchema = z.enum(['stores', 'products', 'loyaltyCards']);
export type ImportKind = z.infer<typeof importKindSchema>;

export const IMPORT_KIND_LABELS: Record<ImportKind, string> = {
  stores: 'Stores',
  products: 'Products',
  loyaltyCards: 'Loyalty cards',
};

/** The server is working. `finishing` follows the commit, and always ends in `completed`. */
export const RUNNING_IMPORT_STATUSES = ['checking', 'applying', 'finishing'] as const;
/** The import waits for an admin and has changed nothing. */
export const IDLE_IMPORT_STATUSES = ['invalid', 'ready', 'outdated', 'failed'] as const;
const statusSchema = z.enum([...RUNNING_IMPORT_STATUSES, ...IDLE_IMPORT_STATUSES, 'completed']);
export type ImportStatus = z.infer<typeof statusSchema>;

export function isImportRunning({ status }: { status: ImportStatus }): boolean {
  return RUNNING_IMPORT_STATUSES.some(runningStatus => runningStatus === status);
}

const actionSchema = z.enum(['create', 'update']);
export type ImportAction = z.infer<typeof actionSchema>;

const importErrorSchema = z.object({
  /** As a spreadsheet numbers its rows. Null for an error of the whole file. */
  rowNumber: z.int().nullable(),
  column: z.string().nullable(),
  value: z.string(),
  /** In the operator's words. */
  message: z.string(),
});
export type ImportError = z.infer<typeof importErrorSchema>;

const listedImportSchema = z.object({
  id: idSchema,
  kind: importKindSchema,
  name: z.string(),
  status: statusSchema,
  progressPct: z.int(),
  createCount: z.int(),
  updateCount: z.int(),
  unchangedCount: z.int(),
  createdAt: timestampSchema,
});
export type ListedImport = z.infer<typeof listedImportSchema>;

const importSchema = listedImportSchema.extend({
  errors: z.array(importErrorSchema).max(MAX_IMPORT_ERROR_COUNT),
  /** What else the operator should know before confirming, in their words. */
  notices: z.array(z.string()),
});
export type AdminImport = z.infer<typeof importSchema>;

const importChangeSchema = z.object({
  rowNumber: z.int(),
  label: z.string(),
  detail: z.string(),
  /** `from` is null for a new record. */
  fields: z.array(z.object({ column: z.string(), from: z.string().nullable(), to: z.string() })),
});
export type ImportChange = z.infer<typeof importChangeSchema>;

const csvDownload = {
  method: 'get',
  access: 'admin',
  response: z.void(),
  responseContentType: 'text/csv',
} as const;

export const importEndpoints = {
  list: defineEndpoint({
    method: 'get',
    path: '/admin/imports',
    access: 'admin',
    summary: 'List recent imports',
    request: z.object(listRequestFields).omit({ q: true }),
    response: createListSchema(listedImportSchema),
  }),
  create: defineEndpoint({
    method: 'post',
    path: '/admin/imports',
    access: 'admin',
    summary: 'Upload a CSV or .xlsx file, which a job then checks',
    maxUploadBytes: MAX_IMPORT_BYTES,
    request: z.object({ kind: importKindSchema, fileName: createTextSchema(255).min(1) }),
    response: recordIdSchema,
  }),
  get: defineEndpoint({
    method: 'get',
    path: '/admin/imports/:id',
    access: 'admin',
    summary: 'Get the status, progress and errors of one import',
    request: recordIdSchema,
    response: importSchema,
  }),
  listChanges: defineEndpoint({
    method: 'get',
    path: '/admin/imports/:id/changes',
    access: 'admin',
    summary: 'List the records that one import would create or update',
    request: recordIdSchema.extend({
      action: actionSchema,
      page: z.coerce.number<number>().int().min(1).max(MAX_IMPORT_ROW_COUNT).default(1),
    }),
    response: z.object({ items: z.array(importChangeSchema) }),
  }),
  downloadErrors: defineEndpoint({
    ...csvDownload,
    path: '/admin/imports/:id/errors',
    summary: 'Download the errors of one import',
    request: recordIdSchema,
  }),
  confirm: defineEndpoint({
    method: 'post',
    path: '/admin/imports/:id/confirmation',
    access: 'admin',
    summary: 'Apply the previewed changes of one import, all or none',
    request: recordIdSchema,
    response: recordIdSchema,
  }),
  recheck: defineEndpoint({
    method: 'post',
    path: '/admin/imports/:id/checks',
    access: 'admin',
    summary: 'Check the file of one import against the current records',
    request: recordIdSchema,
    response: recordIdSchema,
  }),
  discard: defineEndpoint({
    method: 'delete',
    path: '/admin/imports/:id',
    access: 'admin',
    summary: 'Delete one import that has changed nothing',
    request: recordIdSchema,
    response: recordIdSchema,
  }),
  copyCatalog: defineEndpoint({
    method: 'post',
    path: '/admin/stores/:storeId/catalog-copies',
    access: 'admin',
    summary: 'Create an import that copies the products of one store to stores of the same brand',
    request: z.object({
      storeId: idSchema,
      targetStoreIds: z
        .array(idSchema)
        .min(1, 'Choose at least one mall')
        .max(MAX_COPY_TARGET_COUNT),
      /** Otherwise, new products start with no stock. Existing products always keep theirs. */
      copiesStock: z.boolean(),
    }),
    response: recordIdSchema,
  }),
  downloadTemplate: defineEndpoint({
    ...csvDownload,
    path: '/admin/import-templates/:kind',
    summary: 'Download the header row for one kind of import',
    request: z.object({ kind: importKindSchema }),
  }),
  downloadExport: defineEndpoint({
    ...csvDownload,
    path: '/admin/exports/:kind',
    summary: 'Download records in the format that an import reads',
    request: z.object({
      kind: importKindSchema,
      /** Loyalty cards belong to no mall or store, so both filters leave them as they are. */
      mallId: idSchema.optional(),
      storeId: idSchema.optional(),
    }),
  }),
};
