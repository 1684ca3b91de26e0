const light = {
  background: '#FFFFFF',
  card: '#F4F7FB',
  line: '#E1E6EE',
  /** A field's edge, dark enough to be found at a contrast of 3. */
  outline: '#858E9C',
  text: '#111827',
  muted: '#5B6472',
  primary: '#0A62B0',
  onPrimary: '#FFFFFF',
  primaryTint: '#E4EFFA',
  success: '#047857',
  successTint: '#DDF5EA',
  warning: '#9A4A06',
  warningTint: '#FDF0D5',
  danger: '#B91C1C',
  dangerTint: '#FDE5E5',
};

export type Colors = typeof light;

const dark: Colors = {
  background: '#0B0D10',
  card: '#1A1D22',
  line: '#2C313A',
  outline: '#6B7482',
  text: '#F5F7FA',
  muted: '#A3ACB9',
  primary: '#6CB2F5',
  onPrimary: '#06213A',
  primaryTint: '#14293F',
  success: '#4ADE9B',
  successTint: '#0F2E22',
  warning: '#FBBF54',
  warningTint: '#33260C',
  danger: '#FB8A8A',
  dangerTint: '#3A1616',
};

export const palette = { light, dark };

/** Signatures and QR codes are dark on white in both schemes. */
export const PAPER = { sheet: '#FFFFFF', ink: '#10264A' };

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';
