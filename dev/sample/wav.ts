import clamp from 'lodash/clamp';

const HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;

/** Encodes samples in the range -1 to 1 as a mono 16-bit PCM WAV file. */
export function encodeWav(samples: Float32Array, sampleRateHz: number) {
  const dataByteCount = samples.length * BYTES_PER_SAMPLE;
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + dataByteCount);
  const view = new DataView(bytes.buffer);
  const writeText = (offset: number, text: string) =>
    bytes.set(new TextEncoder().encode(text), offset);

  writeText(0, 'RIFF');
  view.setUint32(4, bytes.length - 8, true);
  writeText(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Format chunk size
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, sampleRateHz, true);
  view.setUint32(28, sampleRateHz * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeText(36, 'data');
  view.setUint32(40, dataByteCount, true);
  samples.forEach((sample, index) =>
    view.setInt16(
      HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE,
      clamp(sample, -1, 1) * 0x7fff,
      true,
    ),
  );
  return bytes;
}
