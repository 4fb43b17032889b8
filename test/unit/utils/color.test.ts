import {convertToRgb} from '@/utils/color';

test.each([
  [0, 1, [255, 0, 0]],
  [30, 1, [255, 128, 0]],
  [180, 1, [0, 255, 255]],
  [240, 0.5, [128, 128, 255]],
  [360, 1, [255, 0, 0]],
  [90, 0, [255, 255, 255]],
])('converts hue %d at saturation %d to %j', (hue, saturation, expectedRgb) => {
  expect(convertToRgb({hue, saturation})).toEqual(expectedRgb);
});
