export type Rgb = readonly [red: number, green: number, blue: number];

export interface HueSaturation {
  /** Degrees, 0-360. */
  hue: number;
  /** 0-1. */
  saturation: number;
}

/** The colour at full brightness, with components from 0 to 255. */
export function convertToRgb({hue, saturation}: HueSaturation): Rgb {
  function getComponent(peakHue: number): number {
    const distanceFromPeak = Math.abs(((hue - peakHue + 540) % 360) - 180);
    const falloff = Math.min(1, Math.max(0, distanceFromPeak / 60 - 1));
    return Math.round(255 * (1 - saturation * falloff));
  }
  return [getComponent(0), getComponent(120), getComponent(240)];
}

export function formatRgb(rgb: Rgb): string {
  return `rgb(${rgb.join(', ')})`;
}
