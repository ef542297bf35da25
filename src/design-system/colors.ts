export const darkColors = {
  background: '#060A16',
  backgroundGlow: '#0C2421',
  surface: '#0F1626',
  surfaceRaised: '#182238',
  border: '#222D45',
  text: '#F4F7FB',
  textSecondary: '#9AA8BF',
  accent: '#3BE37F',
  onAccent: '#04140B',
  info: '#45C2F8',
  warning: '#FBC02D',
  /** For links, meters and stars. In the light theme it is too bright for text. */
  warningGraphic: '#FBC02D',
  danger: '#FF7B86',
  schedule: '#B29BFF',
  white: '#FFFFFF',
  black: '#000000',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

export const lightColors: Colors = {
  background: '#F4F6FA',
  backgroundGlow: '#DCE9E6',
  surface: '#FFFFFF',
  surfaceRaised: '#EAEFF6',
  border: '#DCE2EC',
  text: '#0B1220',
  textSecondary: '#526078',
  accent: '#08703A',
  onAccent: '#FFFFFF',
  info: '#03629A',
  warning: '#8A5200',
  warningGraphic: '#C77700',
  danger: '#B81F32',
  schedule: '#6239CC',
  white: '#FFFFFF',
  black: '#000000',
};

/** The casing and LED of the equipment, which look the same in both themes. */
export const hardwareColors = {
  casingLight: '#FFFFFF',
  casingShade: '#AEB9CF',
  vent: '#C3CCDE',
  ledOnline: '#1FBF62',
  ledAttention: '#F0A30A',
  ledOff: '#8592AA',
};

const TINT_OPACITY = 0.12;

/** Returns a translucent "#RRGGBB" colour. Text in that colour stays legible on the default. */
export function createTint(color: string, opacity = TINT_OPACITY): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
