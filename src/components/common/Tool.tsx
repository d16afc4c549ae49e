import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClubColours } from '../../contexts';
import { radii, palette, space, useLargeText } from '../../theme';
import { AppIcon, type IconName } from './AppIcon';
import { Touchable, type TouchableProps } from './Touchable';
import { AppText } from './AppText';

interface ToolProps extends Pick<TouchableProps, 'label' | 'onPress' | 'disabled'> {
  icon: IconName;
  /** The main action of its bar. */
  main?: boolean;
}

/** An icon over a word, in a `Toolbar`. */
export function Tool({ icon, main, ...tap }: ToolProps): ReactElement {
  const { fill, onFill } = useClubColours();
  const isLarge = useLargeText();
  const ink = main ? onFill : palette.ink;
  return (
    <Touchable
      {...tap}
      style={[
        styles.tool,
        isLarge && styles.setApart,
        main && styles.main,
        main && { backgroundColor: fill },
      ]}
    >
      <AppIcon name={icon} size={22} colour={ink} />
      <AppText kind="plate" colour={ink} centred style={isLarge && styles.narrow}>
        {tap.label}
      </AppText>
    </Touchable>
  );
}

export function Toolbar({
  hidden,
  children,
}: {
  hidden?: boolean;
  children: ReactNode;
}): ReactElement {
  return <View style={[styles.bar, hidden && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.hair },
  hidden: { display: 'none' },
  tool: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: space.xs,
    paddingHorizontal: 3,
    borderRadius: radii.card,
  },
  // Large labels all but touch, so each gets a ground of its own.
  setApart: { marginHorizontal: 1, paddingHorizontal: space.hair, backgroundColor: palette.field },
  narrow: { fontSize: 12 },
  main: { flexGrow: 3 },
});
