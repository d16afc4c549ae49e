import type { ClubColours } from '../types';
import { contrast, inkOn } from '../utils';
import { palette } from './tokens';

/** Worn before a team is open, and by a new team until it chooses. */
export const HOUSE_COLOURS: ClubColours = { primaryColour: '#0B5D3B', secondaryColour: '#F5C400' };

export const SWATCHES = {
  Green: '#0B5D3B',
  Gold: '#F5C400',
  White: '#FFFFFF',
  Black: '#111111',
  Red: '#C8102E',
  Maroon: '#7A1230',
  Blue: '#1546A0',
  Navy: '#12204A',
  'Sky blue': '#74B9E8',
  Saffron: '#F59A00',
  Purple: '#5B2A86',
  Emerald: '#12924A',
} as const;

export interface ClubPalette {
  primary: string;
  onPrimary: string;
  secondary: string;
  onSecondary: string;
  /** For filled buttons and chips. A white club fills with its other colour. */
  fill: string;
  onFill: string;
  /** For text, icons and outlines on a light ground. */
  accent: string;
}

export function clubPalette({
  primaryColour: primary,
  secondaryColour: secondary,
}: ClubColours): ClubPalette {
  const firstToShow = (ground: string, ratio: number): string =>
    [primary, secondary].find((colour) => contrast(colour, ground) >= ratio) ?? palette.ink;
  const fill = firstToShow(palette.card, 1.4);
  return {
    primary,
    onPrimary: inkOn(primary),
    secondary,
    onSecondary: inkOn(secondary),
    fill,
    onFill: inkOn(fill),
    accent: firstToShow(palette.field, 4.5),
  };
}
