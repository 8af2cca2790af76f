import type { Request, Response } from 'express';
import { constants, gzipSync } from 'node:zlib';

/** A shorter body fits in one network packet without compression. */
const MIN_COMPRESSED_LENGTH = 1_024;

/**
 * Compresses in one call. For a page of JSON, the streams and thread pool of the `compression`
 * middleware cost several times as much as the compression itself.
 */
export function sendJson(request: Request, response: Response, body: unknown): void {
  const json = JSON.stringify(body);
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  if (json.length < MIN_COMPRESSED_LENGTH || !request.acceptsEncodings('gzip')) {
    response.end(json);
    return;
  }
  response.setHeader('Content-Encoding', 'gzip');
  response.end(gzipSync(json, { level: constants.Z_BEST_SPEED }));
}
