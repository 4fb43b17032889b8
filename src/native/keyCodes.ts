import times from 'lodash/times';

interface KeyDefinition {
  /** The W3C `KeyboardEvent.code`. */
  name: string;
  androidKeyCode: number;
  hidUsage: number;
}

const LETTER_KEYS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].map((letter, index) => ({
  name: `Key${letter}`,
  androidKeyCode: 29 + index,
  hidUsage: 0x04 + index,
}));

const DIGIT_KEYS = times(10).flatMap(digit => {
  // HID orders digits from 1 to 9, then 0.
  const hidOffset = digit === 0 ? 9 : digit - 1;
  return [
    {
      name: `Digit${digit}`,
      androidKeyCode: 7 + digit,
      hidUsage: 0x1e + hidOffset,
    },
    {
      name: `Numpad${digit}`,
      androidKeyCode: 144 + digit,
      hidUsage: 0x59 + hidOffset,
    },
  ];
});

const FUNCTION_KEYS = times(12, index => ({
  name: `F${index + 1}`,
  androidKeyCode: 131 + index,
  hidUsage: 0x3a + index,
}));

/** The keys that a remote can use. Tab, modifiers and volume stay with the system. */
export const KEY_DEFINITIONS: readonly KeyDefinition[] = [
  {name: 'Enter', androidKeyCode: 66, hidUsage: 0x28},
  {name: 'Escape', androidKeyCode: 111, hidUsage: 0x29},
  {name: 'Backspace', androidKeyCode: 67, hidUsage: 0x2a},
  {name: 'Space', androidKeyCode: 62, hidUsage: 0x2c},
  {name: 'Comma', androidKeyCode: 55, hidUsage: 0x36},
  {name: 'Period', androidKeyCode: 56, hidUsage: 0x37},
  {name: 'Home', androidKeyCode: 122, hidUsage: 0x4a},
  {name: 'PageUp', androidKeyCode: 92, hidUsage: 0x4b},
  {name: 'End', androidKeyCode: 123, hidUsage: 0x4d},
  {name: 'PageDown', androidKeyCode: 93, hidUsage: 0x4e},
  {name: 'ArrowRight', androidKeyCode: 22, hidUsage: 0x4f},
  {name: 'ArrowLeft', androidKeyCode: 21, hidUsage: 0x50},
  {name: 'ArrowDown', androidKeyCode: 20, hidUsage: 0x51},
  {name: 'ArrowUp', androidKeyCode: 19, hidUsage: 0x52},
  {name: 'NumpadEnter', androidKeyCode: 160, hidUsage: 0x58},
  ...LETTER_KEYS,
  ...DIGIT_KEYS,
  ...FUNCTION_KEYS,
];
