import { useState, type ReactElement } from 'react';
import { ActionButton, AppText, EmptyState, Page } from '../../components/common';
import { usePanel } from '../../hooks';
import { withoutPosition } from '../../rules';
import type { Position, ScreenProps } from '../../types';
import { counted } from '../../utils';
import { CoverPitch } from './components/CoverPitch';
import { CoverSheet } from './components/CoverSheet';

export function CoverScreen({ navigation }: ScreenProps<'Cover'>): ReactElement {
  const panel = usePanel();
  const [opened, setOpened] = useState<Position | null>(null);
  const unset = withoutPosition(panel).length;
  const setPositions = (): void => navigation.navigate('QuickSetup', {});

  if (unset === panel.length) {
    return (
      <Page title="Cover">
        <EmptyState
          icon="shield-account-outline"
          title="Nobody has a position yet"
          line="Say where each player plays, and the thin spots show here."
        >
          <ActionButton label="Set positions" onPress={setPositions} />
        </EmptyState>
      </Page>
    );
  }

  return (
    <Page
      title="Cover"
      pinned={
        <ActionButton
          kind="outlined"
          label={unset > 0 ? `Set positions for ${counted(unset, 'player')}` : 'Set positions'}
          onPress={setPositions}
        />
      }
    >
      <AppText kind="detail">Who is available in each position.</AppText>
      <CoverPitch onOpen={setOpened} />
      {opened && <CoverSheet position={opened} onClose={() => setOpened(null)} />}
    </Page>
  );
}
