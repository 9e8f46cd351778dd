import type { Palette, Tone } from './palettes';

/** The colours that text and icons may take. `on:<tone>` is for use on that tone's tint. */
export type InkName =
  'text' | 'muted' | 'accent' | 'onAccent' | 'onPhoto' | 'success' | 'error' | `on:${Tone}`;

export function inkOf(palette: Palette, name: InkName): string {
  if (name === 'muted') return palette.textMuted;
  return isToneInk(name) ? palette.tones[name.slice(3) as Tone].ink : palette[name];
}

const isToneInk = (name: InkName): name is `on:${Tone}` => name.startsWith('on:');
