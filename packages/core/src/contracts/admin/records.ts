import { z } from 'zod';
import { supportsWhiteText } from '../../rules/colorContrast';
import type { Endpoint } from '../endpoint';
import { createTextSchema, idSchema } from '../fields';
import { createListSchema } from './lists';

export const HEX_COLOR_PATTERN = /^#[0-9a-fA-F]{6}$/;

export const recordIdSchema = z.object({ id: idSchema });
export type RecordId = z.infer<typeof recordIdSchema>;

export const backgroundColorSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(HEX_COLOR_PATTERN, { error: 'Enter a color like #1E3A8A', abort: true })
  .refine(supportsWhiteText, 'Choose a darker color, so that white text on it is easy to read');

/** Fields that every Philippine promotion displays. */
export const termsFields = {
  terms: createTextSchema(2_000).default(''),
  permitNumber: createTextSchema(100).min(1).nullable().default(null),
};

interface RecordSchemas {
  listRequest: z.ZodObject;
  listItem: z.ZodType;
  record: z.ZodType;
  createRequest: z.ZodObject;
  /** Holds every editable field, and no count or flag that changes outside the form. */
  updateRequest: z.ZodObject;
}

interface AdminEndpoint<Request extends z.ZodObject, Response extends z.ZodType> extends Endpoint {
  access: 'admin';
  request: Request;
  response: Response;
}

interface RecordEndpoints<Schemas extends RecordSchemas> {
  list: AdminEndpoint<
    Schemas['listRequest'],
    ReturnType<typeof createListSchema<Schemas['listItem']>>
  >;
  get: AdminEndpoint<typeof recordIdSchema, Schemas['record']>;
  create: AdminEndpoint<Schemas['createRequest'], typeof recordIdSchema>;
  update: AdminEndpoint<Schemas['updateRequest'], typeof recordIdSchema>;
  delete: AdminEndpoint<typeof recordIdSchema, typeof recordIdSchema>;
}

/** Declares the five endpoints that the console's data provider calls for the resource at `path`. */
export function defineRecordEndpoints<Schemas extends RecordSchemas>(
  path: string,
  noun: string,
  schemas: Schemas,
): RecordEndpoints<Schemas> {
  const collection = { access: 'admin', path } as const;
  const member = { access: 'admin', path: `${path}/:id` } as const;
  return {
    list: {
      ...collection,
      method: 'get',
      summary: `List ${noun} records`,
      request: schemas.listRequest,
      response: createListSchema(schemas.listItem),
    },
    get: {
      ...member,
      method: 'get',
      summary: `Get one ${noun}`,
      request: recordIdSchema,
      response: schemas.record,
    },
    create: {
      ...collection,
      method: 'post',
      summary: `Create one ${noun}`,
      request: schemas.createRequest,
      response: recordIdSchema,
    },
    update: {
      ...member,
      method: 'put',
      summary: `Replace the editable fields of one ${noun}`,
      request: schemas.updateRequest,
      response: recordIdSchema,
    },
    delete: {
      ...member,
      method: 'delete',
      summary: `Delete one ${noun}`,
      request: recordIdSchema,
      response: recordIdSchema,
    },
  };
}
