import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, elevation, palette, space } from '../../theme';
import { AppText } from './AppText';

/** Side by side, wrapping when the text is large. */
export function WrapRow({ style, ...view }: ViewProps): ReactElement {
  return <View {...view} style={[layout.cluster, style]} />;
}

/** A white card, with a heading if given. */
export function Surface({
  heading,
  children,
}: {
  heading?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={[layout.card, layout.padded]}>
      {heading !== undefined && (
        <AppText kind="strong" role="heading">
          {heading}
        </AppText>
      )}
      {children}
    </View>
  );
}

export const layout = StyleSheet.create({
  cluster: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: space.s,
    columnGap: space.s,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  stack: { gap: space.m },
  tight: { gap: space.xs },
  fill: { flex: 1 },
  card: { backgroundColor: palette.card, borderRadius: radii.card, ...elevation.card },
  padded: { padding: space.l, gap: space.m },
});
