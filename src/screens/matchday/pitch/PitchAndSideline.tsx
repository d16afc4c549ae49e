import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PitchDrawing, pitchLayout } from '../../../components/game';
import { useTeam } from '../../../hooks';
import { metrics, useLargeText } from '../../../theme';
import { SLOTS } from '../../../types';
import { PlaceTile } from './PlaceTile';
import { Sideline } from './Sideline';

/** A row of the pitch takes this share of the screen, so nothing that comes and goes resizes it. */
const ROW_SHARE = 0.084;
const JERSEY = { least: 36, most: 50 };
/** On a shorter screen, a pitch that stayed in view would leave too little of the sideline. */
const TALL_ENOUGH = 620;
const WIDE_ENOUGH_FOR_THREE = 350;

interface PitchAndSidelineProps {
  matchId: string;
  /** Above the pitch, when it scrolls. */
  heading?: ReactNode;
}

/** The pitch, and beneath it the rest of the squad, which scrolls while the pitch stays in view. */
export function PitchAndSideline({ matchId, heading }: PitchAndSidelineProps): ReactElement {
  const screen = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const isLarge = useLargeText();
  const code = useTeam(({ team }) => team.code);
  const height = screen.height - top - bottom;
  const width = Math.min(screen.width, metrics.widestPage);
  const plateHeight = isLarge ? 26 : 21;
  const rowHeight = Math.max(JERSEY.least + plateHeight, Math.floor(height * ROW_SHARE));
  const jerseyHeight = Math.min(rowHeight - plateHeight, JERSEY.most);
  const layout = pitchLayout(width, rowHeight, jerseyHeight + plateHeight);
  const across = isLarge || width < WIDE_ENOUGH_FOR_THREE ? 2 : 3;

  const pitch = (
    <>
      {heading}
      <PitchDrawing pitch={layout} code={code}>
        {SLOTS.map((slot) => (
          <PlaceTile key={slot} place={layout.places[slot]} {...{ matchId, slot, jerseyHeight }} />
        ))}
      </PitchDrawing>
    </>
  );

  return isLarge || height < TALL_ENOUGH ? (
    <Sideline matchId={matchId} across={across} above={pitch} />
  ) : (
    <>
      {pitch}
      <Sideline matchId={matchId} across={across} />
    </>
  );
}
