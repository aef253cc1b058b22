import type {WorkflowStatus} from '@servitakt/domain';

export type Tone = WorkflowStatus['color'];

interface ToneColors {
  background: string;
  text: string;
  /** For dots, bars and borders. */
  solid: string;
}

const brand = {
  accent: '#D4AF37',
  onAccent: '#0F172A',
  accentGradient: ['#E8C96A', '#C9A227'],
  headerGradient: ['#0B1220', '#1A2B4A'],
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#C3CCDB',
  onHeaderAccent: '#E8C96A',
  onHeaderDanger: '#FFA3A6',
  headerSurface: 'rgba(255, 255, 255, 0.11)',
  backdrop: '#081020',
  transparent: 'transparent',
} as const;

const lightColors = {
  ...brand,
  background: '#F8FAFC',
  surface: '#FFFFFF',
  mutedSurface: '#F1F5F9',
  sunkenSurface: '#EEF2F7',
  border: '#E5E7EB',
  strongBorder: '#C3CCDB',
  text: '#0F172A',
  secondaryText: '#526077',
  primary: '#0F172A',
  onPrimary: '#FFFFFF',
  accentText: '#7A5F0A',
  accentHalo: 'rgba(212, 175, 55, 0.18)',
  dangerText: '#B91C1C',
  noteSurface: '#FFFBEB',
  noteBorder: '#FDE68A',
};

export interface Theme {
  mode: 'light' | 'dark';
  colors: typeof lightColors;
  tones: Record<Tone, ToneColors>;
  shadows: {card: string; raised: string; bar: string};
}

export const lightTheme: Theme = {
  mode: 'light',
  colors: lightColors,
  tones: {
    neutral: {background: '#F1F5F9', text: '#526077', solid: '#64748B'},
    info: {background: '#DBEAFE', text: '#1E3A8A', solid: '#2563EB'},
    progress: {background: '#E0E7FF', text: '#3730A3', solid: '#4F46E5'},
    warning: {background: '#FEF3C7', text: '#92400E', solid: '#F59E0B'},
    success: {background: '#D1FAE5', text: '#065F46', solid: '#10B981'},
    danger: {background: '#FEE2E2', text: '#991B1B', solid: '#EF4444'},
  },
  shadows: {
    card: '0 4px 16px rgba(15, 23, 42, 0.05)',
    raised: '0 10px 24px rgba(15, 23, 42, 0.22)',
    bar: '0 -4px 16px rgba(15, 23, 42, 0.08)',
  },
};

export const darkTheme: Theme = {
  mode: 'dark',
  colors: {
    ...brand,
    background: '#081020',
    surface: '#122033',
    mutedSurface: '#1A2A3D',
    sunkenSurface: '#0D182A',
    border: '#243447',
    strongBorder: '#3D5068',
    text: '#F8FAFC',
    secondaryText: '#A3B1C6',
    primary: '#D4AF37',
    onPrimary: '#0F172A',
    accentText: '#D4AF37',
    accentHalo: 'rgba(212, 175, 55, 0.14)',
    dangerText: '#FF8A8E',
    noteSurface: '#25282A',
    noteBorder: '#5A4F2B',
  },
  // Each background is its tint blended over `surface`, so that it is opaque.
  tones: {
    neutral: {background: '#1F3047', text: '#B4C0D2', solid: '#94A3B8'},
    info: {background: '#254063', text: '#BFDBFE', solid: '#60A5FA'},
    progress: {background: '#313E6A', text: '#C7D2FE', solid: '#818CF8'},
    warning: {background: '#414030', text: '#FDE68A', solid: '#FBBF24'},
    success: {background: '#194749', text: '#A7F3D0', solid: '#34D399'},
    danger: {background: '#493342', text: '#FECACA', solid: '#F87171'},
  },
  shadows: {
    card: '0 4px 16px rgba(0, 0, 0, 0.2)',
    raised: '0 10px 24px rgba(0, 0, 0, 0.5)',
    bar: '0 -4px 16px rgba(0, 0, 0, 0.3)',
  },
};
