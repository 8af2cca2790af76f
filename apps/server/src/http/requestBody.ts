import type { Endpoint } from '@pasyal/core/contracts/endpoint';
import express, { type Request, type Response } from 'express';
import multer, { MulterError } from 'multer';
import type { IncomingMessage } from 'node:http';
import { promisify } from 'node:util';
import { ApiError } from '../errors';

const MAX_JSON_BYTES = 100 * 1024;
const MULTIPART_OVERHEAD_BYTES = 4 * 1024;

const rawBodies = new WeakMap<IncomingMessage, Buffer>();

const jsonMiddleware = express.json({
  limit: MAX_JSON_BYTES,
  verify: (request, _response, buffer) => rawBodies.set(request, buffer),
});

function isSizeLimitError(error: unknown): boolean {
  if (error instanceof MulterError) return error.code === 'LIMIT_FILE_SIZE';
  return (error as { type?: string }).type === 'entity.too.large';
}

/** Returns a function that fills `request.body`, and `request.file` for an upload endpoint. */
export function createBodyParser({
  maxUploadBytes,
}: Endpoint): (request: Request, response: Response) => Promise<void> {
  const maxBytes = maxUploadBytes ?? MAX_JSON_BYTES;
  const createSizeError = (): ApiError =>
    new ApiError('PAYLOAD_TOO_LARGE', `request body exceeds ${maxBytes} bytes`, { maxBytes });
  const runMiddleware = promisify<Request, Response>(
    maxUploadBytes
      ? multer({ limits: { fileSize: maxUploadBytes, files: 1, fields: 10 } }).single('file')
      : jsonMiddleware,
  );

  return async (request, response) => {
    if (Number(request.get('Content-Length')) > maxBytes + MULTIPART_OVERHEAD_BYTES)
      throw createSizeError();
    try {
      await runMiddleware(request, response);
    } catch (error) {
      if (isSizeLimitError(error)) throw createSizeError();
      // The parser's own message quotes the body, which can hold a code, so it is not kept.
      throw new ApiError(
        'VALIDATION_FAILED',
        `request body is not valid ${maxUploadBytes ? 'multipart/form-data' : 'JSON'}`,
      );
    }
  };
}

/** Returns a JSON body as it was received, for verifying its signature. */
export function getRawBody(request: Request): string {
  return rawBodies.get(request)?.toString() ?? '';
}

export function getUploadedFile(request: Request): Express.Multer.File {
  if (!request.file) throw new ApiError('VALIDATION_FAILED', 'multipart field "file" is missing');
  return request.file;
}
