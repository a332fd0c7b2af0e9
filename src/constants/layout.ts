export const LAYOUT = {
  screenMargin: 16,
  cardPadding: 14,
  cardRadius: 16,
  cardGap: 10,
  controlRadius: 14,
  buttonHeight: 52,
  /** The minimum touch target, and the size of an icon tile. */
  touchTarget: 44,
  tabBarHeight: 56,
  floatingButtonSize: 58,
} as const;
