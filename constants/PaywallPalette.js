// The colors of the Upgrade screen, which is dark in both color schemes.
export const PAYWALL_PALETTE = {
  pageGradient: ['#121212', '#000000'],
  buttonGradient: ['#2ECC71', '#27AE60'],
  buttonText: '#000000',
  tile: '#1A1A1A',
  accent: '#2ECC71',
  glow: '#2ECC714D',
  text: '#FFFFFF',
  mutedText: '#A0A0A0',
  errorText: '#FF7A72',
};
