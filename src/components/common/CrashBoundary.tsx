import { Component, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { palette, space } from '../../theme';
import { ActionButton } from './ActionButton';
import { EmptyState } from './EmptyState';

interface CrashBoundaryProps {
  children: ReactNode;
}

/** Catches a screen that fails to draw. It only redraws, and never touches the data. */
export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <ScrollView style={styles.page} contentContainerStyle={styles.content}>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          line="Your teams have not been changed."
        >
          <ActionButton
            label="Back to your teams"
            onPress={() => this.setState({ hasCrashed: false })}
          />
        </EmptyState>
      </ScrollView>
    );
  }
}

const styles = StyleSheet.create({
  page: { backgroundColor: palette.page },
  content: { flexGrow: 1, padding: space.xl },
});
