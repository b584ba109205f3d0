import type { LeagueFormat } from '@/domain/events/event';

import brandColors from './brandColors.json';

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger' | 'ball';
export type Hue = 'blue' | 'teal' | 'violet' | 'rose' | 'amber' | 'slate';

/** The colors that text and icons may take. */
export type ColorName =
  | 'text'
  | 'muted'
  | 'primary'
  | 'onPrimary'
  | 'ball'
  | 'onBall'
  | 'onHero'
  | 'info'
  | 'success'
  | 'warning'
  | 'danger';

interface ColorPair {
  foreground: string;
  background: string;
}

export interface AppTheme {
  isDark: boolean;
  colors: typeof lightColors;
  /** `accent` is for rails, bars and dots, never for text. */
  tones: Record<Tone, ColorPair & { accent: string }>;
  gradients: Record<Hue, readonly [string, string]>;
  /** Gold, silver and bronze. */
  medals: readonly ColorPair[];
  avatarTints: readonly ColorPair[];
  shadows: { card: string; raised: string };
}

export const HUE_BY_FORMAT: Record<LeagueFormat | 'shuffle' | 'tournament', Hue> = {
  round_robin: 'blue',
  doubles: 'blue',
  mixed_doubles: 'rose',
  singles: 'amber',
  ladder: 'teal',
  shuffle: 'violet',
  tournament: 'slate',
};

const lightColors = {
  primary: '#1565C0',
  onPrimary: '#FFFFFF',
  page: '#F8FAFC',
  card: '#FFFFFF',
  field: '#F1F5F9',
  line: '#E2E8F0',
  buttonBorder: '#CBD5E1',
  /** The border of an input, at 3:1 against the page. */
  outline: '#8492A6',
  text: '#0F172A',
  muted: '#55637A',
  info: '#1D4ED8',
  success: '#166534',
  warning: '#92400E',
  danger: '#B91C1C',
  ball: '#D9F24B',
  onBall: '#0F172A',
  onHero: '#FFFFFF',
  onHeroMuted: 'rgba(255, 255, 255, 0.88)',
  heroOverlay: 'rgba(255, 255, 255, 0.15)',
  courtLine: 'rgba(255, 255, 255, 0.13)',
  pressed: 'rgba(15, 23, 42, 0.12)',
  backdrop: 'rgba(15, 23, 42, 0.5)',
};

const darkColors: typeof lightColors = {
  ...lightColors,
  primary: '#7CC0FF',
  onPrimary: '#06213D',
  page: '#0F1115',
  card: '#181A20',
  field: '#20232B',
  line: '#262932',
  buttonBorder: '#3A404E',
  outline: '#5F6A7D',
  text: '#F8FAFC',
  muted: '#94A3B8',
  info: '#93C5FD',
  success: '#86EFAC',
  warning: '#FBBF24',
  danger: '#FCA5A5',
  pressed: 'rgba(148, 163, 184, 0.24)',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

const medals = ['#FDE68A', '#D5DCE6', '#FED7AA'].map((background) => ({
  foreground: lightColors.text,
  background,
}));

export const lightTheme: AppTheme = {
  isDark: false,
  colors: lightColors,
  tones: {
    neutral: { foreground: lightColors.muted, background: '#EDF1F7', accent: '#94A3B8' },
    info: { foreground: lightColors.info, background: '#DBEAFE', accent: lightColors.primary },
    success: { foreground: lightColors.success, background: '#DCFCE7', accent: '#16A34A' },
    warning: { foreground: lightColors.warning, background: '#FEF3C7', accent: '#F59E0B' },
    danger: { foreground: lightColors.danger, background: '#FEE2E2', accent: '#DC2626' },
    ball: { foreground: lightColors.onBall, background: lightColors.ball, accent: '#A3BF0A' },
  },
  gradients: {
    blue: [brandColors.light, '#0B3AA6'],
    teal: ['#0B655E', '#134240'],
    violet: ['#6D28D9', '#4C1D95'],
    rose: ['#AD1457', '#701238'],
    amber: ['#9A3412', '#6B250F'],
    slate: ['#334155', '#0F172A'],
  },
  medals,
  avatarTints: [
    { foreground: '#1D4ED8', background: '#DBEAFE' },
    { foreground: '#166534', background: '#DCFCE7' },
    { foreground: '#92400E', background: '#FEF3C7' },
    { foreground: '#6D28D9', background: '#EDE9FE' },
    { foreground: '#9D174D', background: '#FCE7F3' },
  ],
  shadows: {
    card: '0 2px 8px rgba(15, 23, 42, 0.05)',
    raised: '0 8px 24px rgba(15, 23, 42, 0.18)',
  },
};

export const darkTheme: AppTheme = {
  isDark: true,
  colors: darkColors,
  tones: {
    neutral: { foreground: darkColors.muted, background: '#262932', accent: '#5F6A7D' },
    info: { foreground: darkColors.info, background: '#14284A', accent: darkColors.primary },
    success: { foreground: darkColors.success, background: '#12301F', accent: '#4ADE80' },
    warning: { foreground: darkColors.warning, background: '#35290E', accent: '#F59E0B' },
    danger: { foreground: darkColors.danger, background: '#3A1A1C', accent: '#F87171' },
    ball: { ...lightTheme.tones.ball, accent: darkColors.ball },
  },
  gradients: {
    blue: [brandColors.dark, '#0A1626'],
    teal: ['#0C3B38', '#081F1E'],
    violet: ['#33196B', '#1A0F36'],
    rose: ['#52122F', '#290B19'],
    amber: ['#4F210D', '#281208'],
    slate: ['#273244', '#131923'],
  },
  medals,
  avatarTints: [
    { foreground: '#93C5FD', background: '#14284A' },
    { foreground: '#86EFAC', background: '#12301F' },
    { foreground: '#FBBF24', background: '#35290E' },
    { foreground: '#C4B5FD', background: '#2A1F4D' },
    { foreground: '#F9A8D4', background: '#3D1730' },
  ],
  shadows: { card: '0 2px 8px rgba(0, 0, 0, 0.2)', raised: '0 8px 24px rgba(0, 0, 0, 0.55)' },
};
