import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClubColours } from '../../contexts';
import { space } from '../../theme';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

interface EmptyStateProps {
  icon: IconName;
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
        <AppIcon name={icon} size={72} colour={accent} />
        <AppText kind="title" role="heading" centred>
          {title}
        </AppText>
        <AppText centred>{line}</AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: space.m, paddingVertical: space.xl },
  message: { alignItems: 'center', gap: space.s, marginBottom: space.m },
});
