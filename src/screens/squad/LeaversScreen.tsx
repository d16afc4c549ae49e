import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton, AppText, ChoiceChips, layout, Page, WrapRow } from '../../components/common';
import { usePanel, usePlayers } from '../../hooks';
import { hasLeft } from '../../rules';
import type { ScreenProps } from '../../types';
import { withIds } from '../../utils';
import { PlayerTickList } from './components/PlayerTickList';
import { useLeaving } from './useLeaving';

export function LeaversScreen({ navigation, route }: ScreenProps<'Leavers'>): ReactElement {
  const { playerId } = route.params;
  const panel = usePanel();
  const leavers = usePlayers().filter(hasLeft);
  const leaving = useLeaving();
  const [wantsLeavers, setWantsLeavers] = useState(!playerId && leavers.length > 0);
  const [ticked, setTicked] = useState(playerId ? [playerId] : []);

  const shown = wantsLeavers ? leavers : panel;
  const chosen = withIds(shown, ticked);
  const count = chosen.length > 0 ? ` ${chosen.length}` : '';
  const disabled = chosen.length === 0;

  function show(areLeavers: boolean): void {
    if (areLeavers !== wantsLeavers) setTicked([]);
    setWantsLeavers(areLeavers);
  }

  const guidance = !wantsLeavers
    ? 'Tick who has left. They stay in past matches, sessions and reviews, and drop out of everything to come.'
    : leavers.length > 0
      ? 'Tick who to bring back, or to delete for good.'
      : 'Nobody has left the panel.';

  return (
    <Page
      title="Left the panel"
      scrolls={false}
      pinned={
        wantsLeavers ? (
          <WrapRow>
            <ActionButton
              grows
              kind="danger"
              label={`Delete${count}`}
              disabled={disabled}
              onPress={() => leaving.askToDelete(chosen)}
            />
            <ActionButton
              grows
              label={`Bring back${count}`}
              disabled={disabled}
              onPress={() => leaving.bringBack(chosen) && setTicked([])}
            />
          </WrapRow>
        ) : (
          <ActionButton
            label={`Mark${count} as left`}
            disabled={disabled}
            onPress={() => leaving.markLeft(chosen) && navigation.goBack()}
          />
        )
      }
    >
      <PlayerTickList
        players={shown}
        ticked={ticked}
        setTicked={setTicked}
        firstId={playerId}
        header={
          <View style={layout.tight}>
            {(leavers.length > 0 || wantsLeavers) && (
              <ChoiceChips
                bare
                label="Show"
                choices={[
                  [false, `On the panel ${panel.length}`],
                  [true, `Left ${leavers.length}`],
                ]}
                value={wantsLeavers}
                onChoose={show}
              />
            )}
            <AppText kind="detail">{guidance}</AppText>
          </View>
        }
      />
    </Page>
  );
}
