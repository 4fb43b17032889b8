import type {RemoteGesture} from '@/types';

export const BTHOME_SERVICE_UUID = '0000fcd2-0000-1000-8000-00805f9b34fb';

export interface BthomePacket {
  /** An encrypted packet has no readable `packetId` or `presses`. */
  isEncrypted: boolean;
  /** Equal in every repetition of one event. */
  packetId: number | null;
  /** `button` counts from "1". */
  presses: Array<{button: string; gesture: RemoteGesture}>;
}

const SUPPORTED_VERSION = 2;
const ENCRYPTED_FLAG = 0x01;
const PACKET_ID_OBJECT = 0x00;
const BUTTON_OBJECT = 0x3a;
const TWO_BYTE_OBJECTS = [
  0x02, 0x03, 0x06, 0x07, 0x08, 0x0c, 0x0d, 0x0e, 0x12, 0x13, 0x14,
];
const THREE_BYTE_OBJECTS = [0x04, 0x05, 0x0a, 0x0b];
// Events 0x80 and 0xfe are omitted: they can precede an ordinary click.
const GESTURE_BY_EVENT: Partial<Record<number, RemoteGesture>> = {
  0x01: 'click',
  0x02: 'double',
  0x04: 'hold',
};

function getValueByteCount(objectId: number): number {
  if (THREE_BYTE_OBJECTS.includes(objectId)) {
    return 3;
  }
  return TWO_BYTE_OBJECTS.includes(objectId) ? 2 : 1;
}

/** Returns null unless `serviceData` is BTHome version 2. */
export function decodeBthomePacket(
  serviceData: Uint8Array,
): BthomePacket | null {
  const flags = serviceData[0];
  if (flags >> 5 !== SUPPORTED_VERSION) {
    return null;
  }
  const isEncrypted = (flags & ENCRYPTED_FLAG) !== 0;
  const packet: BthomePacket = {isEncrypted, packetId: null, presses: []};
  if (isEncrypted) {
    return packet;
  }
  let buttonCount = 0;
  let offset = 1;
  // Objects are sorted by id, so nothing after the buttons needs to be sized.
  while (
    offset + 1 < serviceData.length &&
    serviceData[offset] <= BUTTON_OBJECT
  ) {
    const objectId = serviceData[offset];
    const value = serviceData[offset + 1];
    if (objectId === PACKET_ID_OBJECT) {
      packet.packetId = value;
    } else if (objectId === BUTTON_OBJECT) {
      buttonCount += 1;
      const gesture = GESTURE_BY_EVENT[value];
      if (gesture) {
        packet.presses.push({button: String(buttonCount), gesture});
      }
    }
    offset += 1 + getValueByteCount(objectId);
  }
  return packet;
}
