export function formatHex(bytes) {
  return Buffer.from(bytes).toString('hex');
}

export function parseHex(text) {
  return Uint8Array.from(Buffer.from(text.replaceAll(' ', ''), 'hex'));
}
