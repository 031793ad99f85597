// Durations and opacities of the interface's transitions.
export const FADE_DURATION_MS = 200;
export const TOAST_DURATION_MS = 5000;
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.45;
