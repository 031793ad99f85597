// The colors of the sign-in and password reset screens.
export const LIGHT_SIGN_IN_PALETTE = {
  backdrop: ['#4A5AC8', '#764BA2', '#F093FB'],
  card: { backgroundColor: '#FFFFFF', borderColor: '#FFFFFF' },
  link: '#4A5AC8',
  field: { card: '#F5F5F7', border: '#E6E6EB', accent: '#667EEA' },
};

export const DARK_SIGN_IN_PALETTE = {
  backdrop: ['#1A1A2E', '#16213E', '#0F3460'],
  card: { backgroundColor: '#1E1E2E', borderColor: '#33334A' },
  link: '#9DACFF',
  field: { card: '#2A2A3E', border: '#3A3A52', accent: '#9DACFF' },
};

// White has 4.5:1 contrast on the first two backdrop colors only, so the third starts below the headings.
export const BACKDROP_STOPS = [0, 0.7, 1];

export const BACKDROP_OVERLAY = { circle: '#FFFFFF14', tile: '#FFFFFF33', tileBorder: '#FFFFFF4D' };
