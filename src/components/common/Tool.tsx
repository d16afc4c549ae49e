import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClubColours } from '../../contexts';
import { corner, paint, space, useLargeText } from '../../theme';
import { Glyph, type GlyphName } from './Glyph';
import { Tap, type TapProps } from './Tap';
import { Words } from './Words';

interface ToolProps extends Pick<TapProps, 'label' | 'onPress' | 'disabled'> {
  icon: GlyphName;
  /** The main action of its bar. */
  main?: boolean;
}

/** An icon over a word, in a `Toolbar`. */
export const Tool = memo(function Tool({ icon, main, ...tap }: ToolProps): ReactElement {
  const { fill, onFill } = useClubColours();
  const isLarge = useLargeText();
  const ink = main ? onFill : paint.ink;
  return (
    <Tap
      {...tap}
      style={[
        styles.tool,
        isLarge && styles.setApart,
        main && styles.main,
        main && { backgroundColor: fill },
      ]}
    >
      <Glyph name={icon} size={22} colour={ink} />
      <Words kind="plate" colour={ink} centred style={isLarge && styles.narrow}>
        {tap.label}
      </Words>
    </Tap>
  );
});

interface ToolbarProps {
  isHidden?: boolean;
  children: ReactNode;
}

export function Toolbar({ isHidden, children }: ToolbarProps): ReactElement {
  return <View style={[styles.bar, isHidden && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap' },
  hidden: { display: 'none' },
  tool: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: space.xs,
    paddingHorizontal: 3,
    borderRadius: corner.card,
  },
  // Large labels all but touch, so each gets a ground of its own.
  setApart: { marginHorizontal: 1, paddingHorizontal: space.hair, backgroundColor: paint.field },
  narrow: { fontSize: 12 },
  main: { flexGrow: 3 },
});
