import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

import { z } from 'zod';

import { ApiError } from '../errors';
import { parseInput } from '../parse-input';

/** A snapshot of 64 MiB, and 1 KiB for the other fields of the body. */
export const MAX_UPLOAD_BYTES = 64 * 1024 * 1024 + 1024;
/** Each chunk is one round trip to the thread pool. The default is 16 KiB. */
const ZLIB_CHUNK_BYTES = 1024 * 1024;
const GZIP_MAGIC_BYTES = Buffer.from([0x1f, 0x8b]);

const gzip = promisify(zlib.gzip);
const gunzip = promisify(zlib.gunzip);

const uploadSchema = z.looseObject({
  savedAt: z.iso.datetime({ offset: true }),
  baseRevision: z.int().nonnegative().nullable().default(null),
  snapshot: z.looseObject({ format: z.literal('ebbline'), version: z.int().positive() }),
});
type Upload = z.infer<typeof uploadSchema>;

export type RawUpload = { body: Buffer; contentEncoding: string };

export type PreparedBackup = {
  baseRevision: number | null;
  revision: number;
  gzipBody: Buffer;
  bodyHash: string;
};

async function decompressBody({ body, contentEncoding }: RawUpload): Promise<Buffer> {
  if (contentEncoding === 'identity') return body;
  if (contentEncoding !== 'gzip') throw new ApiError('unsupported_encoding');
  // React Native lower-cases header names, but on iOS it compresses only if it then finds
  // "Content-Encoding" in a dictionary. A backup must not depend on that lookup ignoring case.
  if (!body.subarray(0, GZIP_MAGIC_BYTES.length).equals(GZIP_MAGIC_BYTES)) return body;
  const options = { maxOutputLength: MAX_UPLOAD_BYTES, chunkSize: ZLIB_CHUNK_BYTES };
  return gunzip(body, options).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ERR_BUFFER_TOO_LARGE') throw new ApiError('body_too_large');
    throw new ApiError('invalid_request', { message: 'The body is not valid gzip.' });
  });
}

function parseJson(bytes: Buffer): unknown {
  try {
    return JSON.parse(bytes.toString());
  } catch {
    throw new ApiError('invalid_request', { message: 'The body is not valid JSON.' });
  }
}

/**
 * Builds the response of `GET /backup`. If the request has exactly the documented fields in their
 * documented order, the snapshot's bytes are copied, which is much faster than serializing them.
 */
function encodeResponse(upload: Upload, requestBytes: Buffer, revision: number): Buffer {
  const { savedAt, baseRevision, snapshot, ...unknownFields } = upload;
  const requestPrefix = `{"savedAt":"${savedAt}","baseRevision":${baseRevision},"snapshot":`;
  const hasExpectedPrefix =
    requestBytes.toString('utf8', 0, requestPrefix.length) === requestPrefix;
  if (!hasExpectedPrefix || Object.keys(unknownFields).length > 0) {
    return Buffer.from(JSON.stringify({ savedAt, revision, snapshot }));
  }
  const responsePrefix = `{"savedAt":"${savedAt}","revision":${revision},"snapshot":`;
  return Buffer.concat([Buffer.from(responsePrefix), requestBytes.subarray(requestPrefix.length)]);
}

/**
 * Returns the epoch milliseconds, or more if needed to exceed `baseRevision`. A counter would repeat
 * after a restore of the database, and a stale `baseRevision` could then match a newer backup.
 */
function createRevision(baseRevision: number | null): number {
  return Math.max(Date.now(), (baseRevision ?? 0) + 1);
}

/** Validates an upload and encodes the response that `GET /backup` will send for it. */
export async function prepareBackup(rawUpload: RawUpload): Promise<PreparedBackup> {
  const requestBytes = await decompressBody(rawUpload);
  const upload = parseInput(uploadSchema, parseJson(requestBytes));
  const { baseRevision } = upload;
  const revision = createRevision(baseRevision);
  const body = encodeResponse(upload, requestBytes, revision);
  const options = { level: zlib.constants.Z_BEST_SPEED, chunkSize: ZLIB_CHUNK_BYTES };
  const gzipBody = await gzip(body, options);
  return { baseRevision, revision, gzipBody, bodyHash: hash('sha256', requestBytes) };
}
