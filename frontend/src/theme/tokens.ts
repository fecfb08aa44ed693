export type Scheme = 'light' | 'dark';
export type Tone = 'blue' | 'green' | 'red' | 'amber' | 'violet' | 'neutral';

export interface Theme {
  scheme: Scheme;
  colors: Record<'page' | 'card' | 'inset' | 'hairline' | 'edge' | 'text' | 'muted', string>;
  /** `ink` keeps a contrast of 4.5 on its own `tint`, the page and cards. */
  tones: Record<Tone, { ink: string; tint: string }>;
}

export const themes: Record<Scheme, Theme> = {
  light: {
    scheme: 'light',
    colors: {
      page: '#f8fafc',
      card: '#ffffff',
      inset: '#f1f5f9',
      hairline: '#e2e8f0',
      edge: '#64748b',
      text: '#0f172a',
      muted: '#475569',
    },
    tones: {
      blue: { ink: '#1d4ed8', tint: '#dbeafe' },
      green: { ink: '#047857', tint: '#d1fae5' },
      red: { ink: '#b91c1c', tint: '#fee2e2' },
      amber: { ink: '#92400e', tint: '#fef3c7' },
      violet: { ink: '#6d28d9', tint: '#ede9fe' },
      neutral: { ink: '#475569', tint: '#f1f5f9' },
    },
  },
  dark: {
    scheme: 'dark',
    colors: {
      page: '#0f172a',
      card: '#1e293b',
      inset: '#334155',
      hairline: '#334155',
      edge: '#94a3b8',
      text: '#f8fafc',
      muted: '#cbd5e1',
    },
    tones: {
      blue: { ink: '#93c5fd', tint: '#1e3a8a' },
      green: { ink: '#34d399', tint: '#064e3b' },
      red: { ink: '#fca5a5', tint: '#7f1d1d' },
      amber: { ink: '#fbbf24', tint: '#78350f' },
      violet: { ink: '#c4b5fd', tint: '#4c1d95' },
      neutral: { ink: '#cbd5e1', tint: '#334155' },
    },
  },
};

/** Grounds for white text, the same in both schemes. */
export const fills = {
  blue: '#2563eb',
  red: '#b91c1c',
  green: '#047857',
  black: '#000000',
  scrim: 'rgba(0, 0, 0, 0.55)',
} as const;
export const WHITE = '#ffffff';

export const radius = { badge: 8, field: 12, button: 16, card: 20, hero: 24, sheet: 30 } as const;
export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, huge: 40 } as const;
export type Space = keyof typeof space | 'none';

export const maxWidths = { narrow: 450, form: 800, list: 1000, chart: 1200 } as const;
export type PageWidth = keyof typeof maxWidths;

export const TOUCH_TARGET = 48;
export const WIDE_FROM = 860;

export const typography = {
  display: { fontSize: 32, fontWeight: '900' },
  name: { fontSize: 28, fontWeight: '900' },
  title: { fontSize: 26, fontWeight: '900' },
  heading: { fontSize: 22, fontWeight: '900' },
  subheading: { fontSize: 18, fontWeight: '800' },
  strong: { fontSize: 16, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  action: { fontSize: 15, fontWeight: '800', letterSpacing: 0.5, textTransform: 'uppercase' },
  smallStrong: { fontSize: 13, fontWeight: '700' },
  small: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 12, fontWeight: '800', letterSpacing: 1, textTransform: 'uppercase' },
  caption: { fontSize: 12, lineHeight: 16 },
} as const;
export type TextVariant = keyof typeof typography;

/** What text and icons can be coloured with. */
export type Ink = Tone | 'text' | 'muted' | 'white';

export function inkColor(theme: Theme, ink: Ink): string {
  if (ink === 'white') return WHITE;
  return ink === 'text' || ink === 'muted' ? theme.colors[ink] : theme.tones[ink].ink;
}

export function points(size: Space): number {
  return size === 'none' ? 0 : space[size];
}
