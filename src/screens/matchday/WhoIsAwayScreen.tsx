import { useRef, type ReactElement } from 'react';
import { ActionButton, AppList, AppText, EmptyState, Page, TickRow } from '../../components/common';
import { STATUS_TAGS } from '../../components/game';
import { useFromRecord, usePanel, usePlayers } from '../../hooks';
import {
  byName,
  hasPlayed,
  isAway,
  nameOf,
  placeOf,
  slotName,
  slotOf,
  type Place,
} from '../../rules';
import { appStore, openTeamOf } from '../../store';
import type { Match, Player, ScreenProps } from '../../types';
import { dotted, withId } from '../../utils';
import { fixtureTitle, fixtureWhen } from './fixtureWords';

/** Shows what a tick will empty. Every row has one, so that a tick moves no row under the thumb. */
function standingOf(match: Match, player: Player): string {
  if (isAway(match, player.id)) return 'Away';
  if (hasPlayed(match, player.id)) return 'Played';
  const slot = slotOf(match, player.id);
  if (slot) return slotName(slot);
  if (match.subs.includes(player.id)) return 'Sub';
  return STATUS_TAGS[player.status].words;
}

interface AwayRowProps {
  matchId: string;
  player: Player;
  name: string;
  onTick(player: Player, name: string): void;
}

function AwayRow({ matchId, player, name, onTick }: AwayRowProps): ReactElement {
  const standing = useFromRecord('matches', matchId, (match) => standingOf(match, player));
  return (
    <TickRow
      title={name}
      detail={standing}
      ticked={standing === 'Away'}
      disabled={standing === 'Played'}
      onPress={() => onTick(player, name)}
    />
  );
}

function AwayCount({ matchId }: { matchId: string }): ReactElement {
  const count = useFromRecord('matches', matchId, ({ away }) => away?.length) ?? 0;
  return (
    <AppText kind="label" centred>
      {count === 0 ? 'Nobody is away' : `${count} away`}
    </AppText>
  );
}

/** A tick takes a player out of this match alone, at once and as one undo step. */
export function WhoIsAwayScreen({ navigation, route }: ScreenProps<'WhoIsAway'>): ReactElement {
  const { matchId } = route.params;
  const squad = usePlayers();
  const fixture = useFromRecord('matches', matchId, (match) =>
    dotted(fixtureTitle(match), fixtureWhen(match)),
  );
  const players = [...usePanel()].sort(byName);
  /** Where each tick took its player from, so that a slip of the thumb costs nobody their place. */
  const takenFrom = useRef(new Map<string, Place>());

  function tick({ id }: Player, name: string): void {
    const match = withId(openTeamOf(appStore.store.getState())?.matches ?? [], matchId);
    if (!match) return;
    if (isAway(match, id)) {
      const place = takenFrom.current.get(id) ?? { kind: 'unselected' };
      appStore.callBack(matchId, id, place, `${name} can make it`);
    } else {
      takenFrom.current.set(id, placeOf(match, id));
      appStore.setAway(matchId, id, true, `${name} away`);
    }
  }

  return (
    <Page
      title="Who can't make it"
      scrolls={players.length === 0}
      pinned={
        <>
          <AwayCount matchId={matchId} />
          <ActionButton label="Done" onPress={() => navigation.goBack()} />
        </>
      }
    >
      {players.length === 0 ? (
        <EmptyState icon="account-group" title="No players yet" line="Add them under Squad first.">
          <ActionButton
            label="Add player"
            icon="plus"
            onPress={() => navigation.navigate('PlayerEdit', {})}
          />
        </EmptyState>
      ) : (
        <AppList
          dense
          data={players}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={
            <>
              <AppText kind="strong">{fixture}</AppText>
              <AppText kind="detail">A tick is for this match only.</AppText>
            </>
          }
          renderItem={({ item }) => (
            <AwayRow matchId={matchId} player={item} name={nameOf(item, squad)} onTick={tick} />
          )}
        />
      )}
    </Page>
  );
}
