import { Gzip } from 'fflate';

import { yieldToEventLoop } from '../yield-to-event-loop';
import type { TransferListener } from './backup-api';

const CHUNK_BYTES = 32 * 1024;
const TIME_SLICE_MS = 12;
/** Higher levels cost much more time without a JIT, and save few bytes on a snapshot. */
const COMPRESSION_LEVEL = 1;

function concatenateChunks(chunks: readonly Uint8Array[]): ArrayBuffer {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes.buffer;
}

/** Hermes has no workers, so this compresses in time slices and yields to the UI between them. */
export async function gzipJson(value: unknown, onProgress: TransferListener): Promise<ArrayBuffer> {
  const input = new TextEncoder().encode(JSON.stringify(value));
  const outputChunks: Uint8Array[] = [];
  const gzip = new Gzip({ level: COMPRESSION_LEVEL }, (chunk) => outputChunks.push(chunk));

  let sliceStartTime = 0;
  for (let offset = 0; offset < input.length; offset += CHUNK_BYTES) {
    if (Date.now() - sliceStartTime >= TIME_SLICE_MS) {
      onProgress(offset / input.length);
      await yieldToEventLoop();
      sliceStartTime = Date.now();
    }
    const endOffset = offset + CHUNK_BYTES;
    gzip.push(input.subarray(offset, endOffset), endOffset >= input.length);
  }
  return concatenateChunks(outputChunks);
}
