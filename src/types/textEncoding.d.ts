// Hermes has TextEncoder and index.js adds TextDecoder. React Native declares neither.
declare class TextEncoder {
  encode(text: string): Uint8Array;
}

declare class TextDecoder {
  decode(bytes: Uint8Array): string;
}
