export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;

export const radii = {
  badge: 10,
  control: 14,
  panel: 16,
  sheet: 32,
  round: 999,
} as const;

export const sizes = {
  control: 48,
  fieldLabel: 18,
  sidebarButton: 56,
  sidebar: 216,
  rail: 84,
  header: 76,
  row: 56,
  /** A row and the gap below it. */
  rowPitch: 60,
  dialog: 420,
} as const;

export const transportHeights = {compact: 48, regular: 88, large: 140} as const;

export type TransportSize = keyof typeof transportHeights;

export const animation = {
  pressedOpacity: 0.7,
  disabledOpacity: 0.4,
  panelMs: 250,
  fadeMs: 200,
  rowSpring: {mass: 1, damping: 20, stiffness: 150},
} as const;
