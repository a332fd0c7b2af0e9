/** Material Design icons for controls and animations, where Feather has none. */
export const MATERIAL_CONTROL_ICONS = [
  'auto-fix',
  'calendar-plus-outline',
  'code-braces',
  'creation-outline',
  'gesture-tap-hold',
  'infinity',
  'palette-outline',
  'sleep',
  'star-four-points',
  'swap-vertical',
] as const;

export type MaterialControlIconName = (typeof MATERIAL_CONTROL_ICONS)[number];
