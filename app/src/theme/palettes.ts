/** A colour for text or a glyph, and the wash that it is readable on. */
interface Ink {
  ink: string;
  tint: string;
}

export type Tone = 'neutral' | 'accent' | 'success' | 'error' | 'info';
export type FleetColor = 'spotted' | 'flown' | 'both' | 'unseen';
export type Scheme = 'dark' | 'light';

export interface Palette {
  background: string;
  surface: string;
  /** A card or a field that sits on a surface. */
  inset: string;
  border: string;
  /** A dark field stands out by its fill. A light one needs an edge. */
  fieldEdge: string;
  text: string;
  textMuted: string;
  accent: string;
  onAccent: string;
  success: string;
  error: string;
  scrim: string;
  shadow: string;
  /** Behind and over a photo, the same in both schemes. */
  photoBackdrop: string;
  onPhoto: string;
  /** The browser's own world map. */
  map: { sea: string; land: string; border: string };
  tones: Record<Tone, Ink>;
  fleet: Record<FleetColor, Ink>;
}

const darkTones = {
  neutral: { ink: '#a8b5c8', tint: '#24324f' },
  accent: { ink: '#fbbf24', tint: '#3b3429' },
  success: { ink: '#4ade80', tint: '#153c38' },
  error: { ink: '#fca5a5', tint: '#43283d' },
  info: { ink: '#7db8ff', tint: '#1b3563' },
};

const lightTones = {
  neutral: { ink: '#4b5563', tint: '#e8eaee' },
  accent: { ink: '#92400e', tint: '#fdecc0' },
  success: { ink: '#166534', tint: '#d7f5e1' },
  error: { ink: '#b91c1c', tint: '#fee2e2' },
  info: { ink: '#1d4ed8', tint: '#dbeafe' },
};

const withTones = (tones: Palette['tones']) => ({
  tones,
  fleet: { spotted: tones.success, flown: tones.info, both: tones.accent, unseen: tones.neutral },
  scrim: 'rgba(0, 0, 0, 0.6)',
  photoBackdrop: '#000000',
  onPhoto: '#ffffff',
});

export const PALETTES: Record<Scheme, Palette> = {
  dark: {
    background: '#0d1527',
    surface: '#1a2744',
    inset: '#162035',
    border: '#2d3f63',
    fieldEdge: '#1a2744',
    text: '#e2e8f0',
    textMuted: '#94a3b8',
    accent: '#f59e0b',
    onAccent: '#0d1527',
    success: '#22c55e',
    error: '#f87171',
    shadow: '0 6px 16px rgba(0, 0, 0, 0.45)',
    map: { sea: '#091020', land: '#1f2e50', border: '#3a4f7a' },
    ...withTones(darkTones),
  },
  light: {
    background: '#f4f4f5',
    surface: '#ffffff',
    inset: '#fafafa',
    border: '#e5e7eb',
    fieldEdge: '#838b99',
    text: '#111827',
    textMuted: '#5b6472',
    accent: '#b45309',
    onAccent: '#ffffff',
    success: '#15803d',
    error: '#b91c1c',
    shadow: '0 6px 16px rgba(17, 24, 39, 0.18)',
    map: { sea: '#d3e2f2', land: '#ffffff', border: '#b4bfcd' },
    ...withTones(lightTones),
  },
};
