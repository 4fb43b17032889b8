import fc from 'fast-check';
import {
  createPackedRamp,
  getRampStep,
  packLevels,
  writeRamp,
} from '@/engine/dmx/packedLevels';

const levelArbitrary = fc.oneof(fc.constantFrom(0, 255), fc.nat(255));
const universeArbitrary = fc.array(levelArbitrary, {
  minLength: 512,
  maxLength: 512,
});
const channelsArbitrary = fc
  .array(fc.tuple(fc.integer({min: 1, max: 512}), levelArbitrary), {
    maxLength: 600,
    size: 'max',
  })
  .map(Object.fromEntries);

/** The largest difference between a packed fade and exact linear interpolation. */
function measureFadeError(startLevels, channels, progress) {
  const frame = Uint8Array.from(startLevels);
  const words = new Int32Array(frame.buffer);
  writeRamp(
    words,
    createPackedRamp(words, packLevels(channels)),
    getRampStep(progress),
  );
  const errors = startLevels.map((startLevel, index) => {
    const targetLevel = channels[index + 1] ?? startLevel;
    return Math.abs(
      frame[index] - startLevel - (targetLevel - startLevel) * progress,
    );
  });
  return Math.max(...errors);
}

test.each([0, 1])('a fade is exact at progress %d', progress => {
  fc.assert(
    fc.property(
      universeArbitrary,
      channelsArbitrary,
      (startLevels, channels) => {
        expect(measureFadeError(startLevels, channels, progress)).toBe(0);
      },
    ),
  );
});

test('a fade is less than one level from linear on every channel', () => {
  fc.assert(
    fc.property(
      universeArbitrary,
      channelsArbitrary,
      fc.nat(10_000),
      (startLevels, channels, elapsedMs) => {
        expect(
          measureFadeError(startLevels, channels, elapsedMs / 10_000),
        ).toBeLessThan(1);
      },
    ),
  );
});
