/** The palette offered for RGB fixtures and bulbs. Hue is in degrees. */
export const LIGHT_COLORS = [
  {name: 'White', hue: 0, saturation: 0},
  {name: 'Warm white', hue: 36, saturation: 0.45},
  {name: 'Red', hue: 0, saturation: 1},
  {name: 'Orange', hue: 20, saturation: 1},
  {name: 'Amber', hue: 38, saturation: 1},
  {name: 'Yellow', hue: 60, saturation: 1},
  {name: 'Green', hue: 120, saturation: 1},
  {name: 'Cyan', hue: 180, saturation: 1},
  {name: 'Steel blue', hue: 210, saturation: 0.55},
  {name: 'Blue', hue: 240, saturation: 1},
  {name: 'Lavender', hue: 265, saturation: 0.45},
  {name: 'Violet', hue: 275, saturation: 1},
  {name: 'Magenta', hue: 300, saturation: 1},
  {name: 'Pink', hue: 335, saturation: 0.55},
] as const;
