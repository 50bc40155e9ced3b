export type Tone = 'neutral' | 'info' | 'warning' | 'success' | 'danger';

type Gradient = readonly [string, string, ...string[]];

export interface Palette {
  page: string;
  card: string;
  input: string;
  track: string;
  thumb: string;
  border: string;
  divider: string;
  pressed: string;
  backdrop: string;
  shadow: string;
  text: string;
  textSecondary: string;
  primary: string;
  primaryBorder: string;
  danger: string;
  dangerInput: string;
  dangerBorder: string;
  halo: string;
  floatingShadow: string;
  accent: string;
  progressApproved: string;
  progressPending: string;
  progressMet: string;
  headerGradient: Gradient;
  sidebarGradient: Gradient;
  buttonGradient: Gradient;
  dangerGradient: Gradient;
  onBrand: string;
  onBrandSecondary: string;
  onBrandFill: string;
  onBrandFaint: string;
  tones: Record<Tone, { fill: string; text: string }>;
}

export const lightPalette: Palette = {
  page: '#F5F7FC',
  card: '#FFFFFF',
  input: '#F3F5F9',
  track: '#E9EDF5',
  thumb: '#FFFFFF',
  border: '#DDE3EE',
  divider: '#EDF0F5',
  pressed: '#EAF3FF',
  backdrop: 'rgba(17, 24, 39, 0.55)',
  shadow: 'rgba(37, 99, 168, 0.07)',
  text: '#111827',
  textSecondary: '#5B6472',
  primary: '#2563A8',
  primaryBorder: '#BFD7F5',
  danger: '#B91C1C',
  dangerInput: '#FEF2F2',
  dangerBorder: '#F8B9B9',
  halo: '#D6E6FD',
  floatingShadow: 'rgba(15, 35, 64, 0.28)',
  sidebarGradient: ['#1F4F86', '#173557'],
  accent: '#F2705F',
  progressApproved: '#2563A8',
  progressPending: '#F6C453',
  progressMet: '#16A34A',
  headerGradient: ['#2563A8', '#1F4F86', '#1B3F6B'],
  buttonGradient: ['#2563A8', '#1F4F86'],
  dangerGradient: ['#B91C1C', '#B91C1C'],
  onBrand: '#FFFFFF',
  onBrandSecondary: '#E8F1FC',
  onBrandFill: 'rgba(255, 255, 255, 0.14)',
  onBrandFaint: 'rgba(255, 255, 255, 0.07)',
  tones: {
    neutral: { fill: '#E9ECF1', text: '#4B5563' },
    info: { fill: '#E2EFFF', text: '#1F4F86' },
    warning: { fill: '#FEF3C7', text: '#92400E' },
    success: { fill: '#DCFCE7', text: '#166534' },
    danger: { fill: '#FEE2E2', text: '#B91C1C' },
  },
};

export const darkPalette: Palette = {
  ...lightPalette,
  page: '#0E1521',
  card: '#182233',
  input: '#222E42',
  track: '#26334A',
  thumb: '#34455F',
  border: '#33425B',
  divider: '#253146',
  pressed: '#1F3049',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.25)',
  text: '#F3F5F9',
  textSecondary: '#A7B1C2',
  primary: '#8DBBF2',
  primaryBorder: '#3B5A85',
  danger: '#FCA5A5',
  dangerInput: '#35202A',
  dangerBorder: '#7A3A42',
  halo: '#27436B',
  sidebarGradient: ['#18375E', '#101F35'],
  progressApproved: '#5B9BE6',
  progressMet: '#34C26B',
  headerGradient: ['#1D4678', '#18375E', '#132A47'],
  buttonGradient: ['#2F6FBA', '#2563A8'],
  tones: {
    neutral: { fill: '#2A3548', text: '#C7CFDC' },
    info: { fill: '#1C3558', text: '#A9CDF8' },
    warning: { fill: '#3D3114', text: '#F8D680' },
    success: { fill: '#153A27', text: '#8EE3AE' },
    danger: { fill: '#451F25', text: '#FCA5A5' },
  },
};
