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
import { StandingFields, type Standing } from './components/Stars';
import { useLeaving } from './useLeaving';

/** A toast's Undo can change status and rating behind the form, so it holds only those it has set. */
type Draft = Pick<PlayerDetails, 'nameEn' | 'positions' | 'notes'> &
  Partial<Standing> & { nameGa: string; number: string };

const toDraft = (player: PlayerDetails): Draft => ({
  nameEn: player.nameEn,
  nameGa: player.nameGa ?? '',
  number: String(player.number ?? ''),
  positions: preferredPositions(player),
  status: undefined,
  rating: undefined,
  notes: player.notes,
});

const typedNumber = (typed: string): number | null =>
  typed.trim() === '' ? null : /^\s*\d+\s*$/.test(typed) ? Number(typed) : NaN;

const fromDraft = (draft: Draft, stored: Standing): PlayerDetails => ({
  positions: draft.positions,
  status: draft.status ?? stored.status,
  rating: draft.rating ?? stored.rating,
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
  const stored = player ?? BLANK_PLAYER;
  const form = useForm(toDraft(stored), playerDetailsSchema, (typed) => fromDraft(typed, stored));
  const [lastAdded, setLastAdded] = useState<string | null>(null);
  const { draft } = form;
  const setPositions = (positions: Position[]): void => form.set({ positions });

  const { status, rating } = fromDraft(draft, stored);

  function setStanding(change: Partial<Standing>): void {
    const next = { status, rating, ...change };
    form.set({
      status: next.status === stored.status ? undefined : next.status,
      rating: next.rating === stored.rating ? undefined : next.rating,
    });
  }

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

  async function remove(who: Player): Promise<void> {
    const outcome = await leaving.askToDelete([who]);
    // A leaver's record stays, so whatever was typed into it can still be saved.
    if (outcome === 'deleted' || (outcome === 'left' && !form.isDirty))
      form.leave(() => navigation.popTo('TeamHub'));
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
        <StandingFields status={status} rating={rating} onChange={setStanding} />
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
          onPress={() => remove(player)}
        />
      )}
    </Page>
  );
}
