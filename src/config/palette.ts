/** Every colour of the app. Tailwind classes, Paper's theme and colour props all come from here. */
const light = {
  primary: '#002887',
  onPrimary: '#ffffff',
  header: '#002887',
  heading: '#071f5f',
  body: '#1a2a42',
  secondary: '#566378',
  page: '#f0f3f8',
  card: '#ffffff',
  inset: '#f4f6fa',
  tile: '#eef4ff',
  divider: '#e5e7eb',
  track: '#e0e6f0',
  outline: '#7c89a0',
  success: '#0b6e39',
  successTint: '#e8f8ef',
  warning: '#9a3412',
  warningTint: '#fff7ed',
  danger: '#b00000',
  dangerTint: '#fff0f0',
  scrim: '#0a1432a6',
  // The rest are the same in both schemes.
  backdrop: '#0a1432',
  onBackdrop: '#ffffff',
  onBackdropMuted: '#c9d4ee',
  backdropControl: '#2a3453',
  backdropAccent: '#3ddc84',
  heroStart: '#071f5f',
  heroEnd: '#1c4fc4',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...light,
  primary: '#a6c1ff',
  onPrimary: '#061a4d',
  header: '#0d2260',
  heading: '#f1f5ff',
  body: '#dbe3f3',
  secondary: '#a3b0c8',
  page: '#0a1020',
  card: '#151e34',
  inset: '#1d2843',
  tile: '#1e2f59',
  divider: '#2a3654',
  track: '#283554',
  outline: '#71809e',
  success: '#71dda0',
  successTint: '#12372a',
  warning: '#fdba74',
  warningTint: '#3d2814',
  danger: '#ffa3a3',
  dangerTint: '#451b22',
  scrim: '#000000b8',
};

export const palettes = { light, dark };
