const light = {
  base: '#ffffff',
  page: '#f6f6f9',
  card: '#eeeef3',
  field: '#e6e6eb',
  hairline: '#dedee3',
  track: '#d5d5db',
  ink: '#363636',
  muted: '#64646c',
  accent: '#0287f2',
  filled: '#0273d1',
  link: '#025ead',
  danger: '#b83030',
  destructive: '#b83030',
  success: '#27700f',
  amber: '#e7b04a',
};

export type ColourName = keyof typeof light;

const dark: typeof light = {
  ...light,
  base: '#100f11',
  page: '#241f27',
  card: '#2c252e',
  field: '#312935',
  hairline: '#3a313f',
  track: '#443b49',
  ink: '#f4f1f6',
  muted: '#bfb5c8',
  link: '#48adf5',
  danger: '#ff8585',
  success: '#69be32',
};

export const palettes = { light, dark };

/** Each keeps a contrast of 4.5 with white initials. */
const AVATAR_COLOURS = [
  '#8c2a77',
  '#3f7a1f',
  '#8a4027',
  '#1f7a55',
  '#8c2740',
  '#66298c',
  '#3a2a8c',
  '#27628c',
  '#1d7278',
  '#7a6216',
];

export const avatarColour = (id: string) => AVATAR_COLOURS[parseInt(id.slice(-4), 16) % AVATAR_COLOURS.length];
