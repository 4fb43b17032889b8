import CRC32 from 'crc-32';

export const FORMAT_VERSION = 1;

// Every release keeps this header, so that an older one can recognise newer data.
const HEADER_PATTERN = /^(\d+):([0-9a-f]+):/;

const textEncoder = new TextEncoder();

/** Thrown for data that a later release wrote. */
export class NewerFormatError extends Error {}

export function assertSupportedVersion(version: number): void {
  if (version > FORMAT_VERSION) {
    throw new NewerFormatError(
      `stored version ${version} exceeds FORMAT_VERSION ${FORMAT_VERSION}`,
    );
  }
}

/** Covers `version` and `key`, so that damage to either is not taken for data. */
function computeChecksum(version: number, key: string, text: string): string {
  const seed = CRC32.str(`${version}:${key}:`);
  // In an interpreter, CRC32.buf is about twice as fast as CRC32.str.
  return (CRC32.buf(textEncoder.encode(text), seed) >>> 0).toString(16);
}

export function encodeEnvelope(
  version: number,
  key: string,
  text: string,
): string {
  return `${version}:${computeChecksum(version, key, text)}:${text}`;
}

/** Returns the text inside `envelope`, or null when it is damaged. */
export function decodeEnvelope(key: string, envelope: string): string | null {
  const match = HEADER_PATTERN.exec(envelope);
  if (!match) {
    return null;
  }
  const [header, versionDigits, checksum] = match;
  const version = Number(versionDigits);
  const text = envelope.slice(header.length);
  if (checksum !== computeChecksum(version, key, text)) {
    return null;
  }
  assertSupportedVersion(version);
  return text;
}
