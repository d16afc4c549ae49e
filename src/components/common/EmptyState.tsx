import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClubColours } from '../../contexts';
import { space } from '../../theme';
import { Glyph, type GlyphName } from './Glyph';
import { Words } from './Words';

interface EmptyStateProps {
  icon: GlyphName;
  title: string;
  line: string;
  /** The next step. */
  children: ReactNode;
}

export function EmptyState({ icon, title, line, children }: EmptyStateProps): ReactElement {
  const { accent } = useClubColours();
  return (
    <View style={styles.state}>
      <View style={styles.message}>
        <Glyph name={icon} size={72} colour={accent} />
        <Words kind="title" role="heading" centred>
          {title}
        </Words>
        <Words centred>{line}</Words>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: space.m, paddingVertical: space.xl },
  message: { alignItems: 'center', gap: space.s, marginBottom: space.m },
});
