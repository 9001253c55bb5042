export const spacing = {
  xs: 4,
  sm: 8,
  /** The gap between cards and fields. */
  md: 12,
  /** Card padding. */
  lg: 16,
  /** Screen padding. */
  xl: 20,
  xxl: 32,
};

export const radii = {badge: 8, input: 12, card: 16, sheet: 24, pill: 999};

export const sizes = {
  touchTarget: 44,
  input: 50,
  button: 56,
  maxContentWidth: 640,
  cartPanelWidth: 400,
  /** The window width from which the cart is a side panel. */
  wideWindowWidth: 960,
};

export const opacities = {pressed: 0.7, disabled: 0.45, backdrop: 0.6};

export const ANIMATION_DURATION_MS = 200;
