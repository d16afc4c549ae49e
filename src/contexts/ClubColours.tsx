import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { clubPalette, HOUSE_COLOURS, type ClubPalette } from '../theme';
import type { ClubColours } from '../types';

interface ClubColoursProviderProps {
  colours: ClubColours | undefined;
  children: ReactNode;
}

const PaletteContext = createContext(clubPalette(HOUSE_COLOURS));

export function ClubColoursProvider({
  colours = HOUSE_COLOURS,
  children,
}: ClubColoursProviderProps): ReactElement {
  const { primaryColour, secondaryColour } = colours;
  const palette = clubPalette({ primaryColour, secondaryColour });
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export const useClubColours = (): ClubPalette => useContext(PaletteContext);
