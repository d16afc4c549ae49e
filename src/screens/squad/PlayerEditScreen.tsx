import { useState, type ReactElement } from 'react';
import {
  ActionButton,
  WrapRow,
  Notice,
  Page,
  Surface,
  TextField,
  TickRow,
} from '../../components/common';
import { useForm, usePlayers, useEditPlayer } from '../../hooks';
import { BLANK_PLAYER, hasLeft, nameOf, namesake, panelOf, preferredPositions } from '../../rules';
import { appStore } from '../../store';
import {
  playerDetailsSchema,
  type Player,
  type PlayerDetails,
  type Position,
  type ScreenProps,
} from '../../types';
import { tidy, withId, without } from '../../utils';
import { PositionPicker } from './components/PositionPicker';
import { StandingFields } from './components/Stars';
import { useLeaving } from './useLeaving';

type Draft = Omit<PlayerDetails, 'nameGa' | 'number' | 'isKeeper'> & {
  nameGa: string;
  number: string;
};

const toDraft = (player: PlayerDetails): Draft => ({
  ...player,
  nameGa: player.nameGa ?? '',
  number: String(player.number ?? ''),
  positions: preferredPositions(player),
});

const typedNumber = (typed: string): number | null =>
  typed.trim() === '' ? null : /^\s*\d+\s*$/.test(typed) ? Number(typed) : NaN;

const fromDraft = (draft: Draft): PlayerDetails => ({
  ...draft,
  nameEn: tidy(draft.nameEn),
  nameGa: tidy(draft.nameGa) || null,
  number: typedNumber(draft.number),
  isKeeper: draft.positions.includes('GK'),
  notes: draft.notes.trim(),
});

const namesakeCaution = (other: Player): string =>
  hasLeft(other)
    ? `${other.nameEn} has left the panel, and can be brought back from the foot of the squad list. Save if this is another player.`
    : `${other.nameEn} is already in the squad. Save if this is another player.`;

export function PlayerEditScreen({ navigation, route }: ScreenProps<'PlayerEdit'>): ReactElement {
  const players = usePlayers();
  const player = withId(players, route.params.playerId);
  const editPlayer = useEditPlayer();
  const leaving = useLeaving();
  const form = useForm(toDraft(player ?? BLANK_PLAYER), playerDetailsSchema, fromDraft);
  const [lastAdded, setLastAdded] = useState<string | null>(null);
  const { draft } = form;
  const setPositions = (positions: Position[]): void => form.set({ positions });

  const store = (): boolean =>
    form.submit((details, changed) =>
      player ? editPlayer(player, changed) : appStore.addPlayers([details]),
    );

  // After "Save and add another", a form that is still blank holds nobody to save.
  const isBlankAgain = lastAdded !== null && !form.isDirty;

  function save(): void {
    if (isBlankAgain || store()) form.leave();
  }

  function addAnother(): void {
    if (!isBlankAgain) {
      if (!store()) return;
      setLastAdded(tidy(draft.nameEn));
      form.reset();
    }
    form.focus('nameEn');
  }

  const others = players.filter((one) => one !== player);
  const panel = panelOf(players);
  const sameName = namesake(others, draft.nameEn);
  const sameNumber = panel.find(
    (one) => one !== player && one.number !== null && one.number === typedNumber(draft.number),
  );
  const isKeeper = draft.positions.includes('GK');

  return (
    <Page
      title={route.params.playerId ? 'Edit player' : 'New player'}
      pinned={
        <WrapRow>
          {!route.params.playerId && (
            <ActionButton grows kind="outlined" label="Save and add another" onPress={addAnother} />
          )}
          <ActionButton grows label="Save" onPress={save} />
        </WrapRow>
      }
    >
      {lastAdded !== null && (
        <Notice tone="good" headline={`${lastAdded} added. ${panel.length} in the squad.`} />
      )}
      <Surface>
        <TextField
          label="English name"
          autoFocus={!player}
          {...form.field('nameEn')}
          caution={sameName && namesakeCaution(sameName)}
        />
        <TextField label="Irish name" {...form.field('nameGa')} />
        <TextField
          label="Squad number"
          inputMode="numeric"
          {...form.field('number')}
          caution={
            sameNumber && `${nameOf(sameNumber, players)} also has number ${sameNumber.number}.`
          }
        />
      </Surface>
      <Surface>
        <PositionPicker positions={draft.positions} onChange={setPositions} />
        <TickRow
          title="Plays in goal"
          ticked={isKeeper}
          onPress={() =>
            setPositions(isKeeper ? without(draft.positions, 'GK') : [...draft.positions, 'GK'])
          }
        />
      </Surface>
      <Surface>
        <StandingFields status={draft.status} rating={draft.rating} onChange={form.set} />
        <TextField
          label="Notes"
          multiline
          autoCapitalize="sentences"
          autoCorrect
          {...form.field('notes')}
        />
      </Surface>
      {player && (
        <ActionButton
          kind="danger"
          label="Delete player"
          icon="trash-can-outline"
          onPress={async () =>
            (await leaving.askToDelete([player])) && form.leave(() => navigation.popTo('TeamHub'))
          }
        />
      )}
    </Page>
  );
}
