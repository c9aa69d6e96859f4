/** Returns a new record id: 16 URL-safe characters that hold 96 random bits. */
export type IdGenerator = () => string;

// The length (64) divides 256, so a byte modulo the length is uniformly distributed.
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const ID_LENGTH = 16;
const IDS_PER_BUFFER = 64;

/** Random bytes are buffered, because each `fillRandomBytes` call crosses into native code. */
export function createIdGenerator(
  fillRandomBytes: (buffer: Uint8Array<ArrayBuffer>) => void,
): IdGenerator {
  const buffer = new Uint8Array(ID_LENGTH * IDS_PER_BUFFER);
  let offset = buffer.length;

  return () => {
    if (offset === buffer.length) {
      fillRandomBytes(buffer);
      offset = 0;
    }
    const bytes = buffer.subarray(offset, offset + ID_LENGTH);
    offset += ID_LENGTH;
    return Array.from(bytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('');
  };
}
