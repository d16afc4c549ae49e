import { useMemo, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { pitchLayout } from '../../../components/game';
import { useScrolled } from '../../../hooks';
import { metrics, useLargeText } from '../../../theme';
import { Fifteen } from './Fifteen';
import { Sideline } from './Sideline';

/** The band, and the prompt with the tools. */
const BARS = 166;
/** The ends of the pitch, and the bench's heading and first row. */
const AROUND_ROWS = 126;

/** The pitch, as tall as the screen has room for, and the rest of the squad beneath it. */
export function PitchAndSideline(): ReactElement {
  const screen = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const [isScrolled, watching] = useScrolled();
  const plateHeight = useLargeText() ? 26 : 21;
  const room = screen.height - top - bottom - BARS;
  const rowHeight = Math.max(36 + plateHeight, Math.min(Math.floor((room - AROUND_ROWS) / 6), 84));
  const jerseyHeight = Math.min(rowHeight - plateHeight, 50);
  const width = Math.min(screen.width, metrics.widestPage);
  const pitch = useMemo(
    () => pitchLayout(width, rowHeight, jerseyHeight + plateHeight),
    [width, rowHeight, jerseyHeight, plateHeight],
  );

  return (
    <ScrollView {...watching}>
      <Fifteen pitch={pitch} jerseyHeight={jerseyHeight} />
      <Sideline room={room - pitch.height} isScrolled={isScrolled} />
    </ScrollView>
  );
}
