import { Component, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { paint, space } from '../../theme';
import { ActionButton } from './ActionButton';
import { EmptyState } from './EmptyState';

interface CrashGuardProps {
  children: ReactNode;
}

/** Catches a screen that fails to draw. It only redraws, and never touches the data. */
export class CrashGuard extends Component<CrashGuardProps, { hasCrashed: boolean }> {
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
  page: { backgroundColor: paint.page },
  content: { flexGrow: 1, padding: space.xl },
});
