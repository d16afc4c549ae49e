import { useState, type ReactElement } from 'react';
import {
  ActionButton,
  AfterOpening,
  WrapRow,
  Notice,
  Page,
  Surface,
  TextField,
  TickRow,
} from '../../components/common';
import { useForm, usePlayers, useSteady, useEditPlayer } from '../../hooks';
import { BLANK_PLAYER, namesake, preferredPositions } from '../../rules';
import { appStore } from '../../store';
import {
  playerDetailsSchema,
  type PlayerDetails,
  type Position,
  type ScreenProps,
} from '../../types';
import { tidy, withId, without } from '../../utils';
import { PositionPicker } from './components/PositionPicker';
import { StandingFields } from './components/Stars';
import { askToDeletePlayer } from './deletePlayer';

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

export function PlayerEditScreen({ navigation, route }: ScreenProps<'PlayerEdit'>): ReactElement {
  const players = usePlayers();
  const player = withId(players, route.params.playerId);
  const editPlayer = useEditPlayer();
  const form = useForm(toDraft(player ?? BLANK_PLAYER), playerDetailsSchema, fromDraft);
  const [added, setAdded] = useState<string[]>([]);
  const { draft } = form;
  const setPositions = useSteady((positions: Position[]) => form.set({ positions }));

  const store = (): boolean =>
    form.submit((details, changed) =>
      player ? editPlayer(player, changed) : appStore.addPlayers([details]),
    );

  function addAnother(): void {
    if (!store()) return;
    setAdded([...added, tidy(draft.nameEn)]);
    form.reset();
    form.focus('nameEn');
  }

  const others = players.filter((one) => one !== player);
  const sameName = namesake(others, draft.nameEn);
  const sameNumber = others.find(
    ({ number }) => number !== null && number === typedNumber(draft.number),
  );
  const isKeeper = draft.positions.includes('GK');
  const name = form.field('nameEn');

  return (
    <Page
      title={route.params.playerId ? 'Edit player' : 'New player'}
      pinned={
        <WrapRow>
          {!route.params.playerId && (
            <ActionButton grows kind="outlined" label="Save and add another" onPress={addAnother} />
          )}
          <ActionButton grows label="Save" onPress={() => store() && form.leave()} />
        </WrapRow>
      }
    >
      {added.length > 0 && (
        <Notice tone="good" headline={`${added.at(-1)} added. ${players.length} in the squad.`} />
      )}
      <Surface>
        <TextField
          label="English name"
          autoFocus={!player}
          {...name}
          // Each player added calls the keyboard back here, ready for the next.
          caution={
            sameName &&
            `${sameName.nameEn} is already in the squad. Save if this is another player.`
          }
        />
        <TextField label="Irish name" {...form.field('nameGa')} />
        <TextField
          label="Squad number"
          inputMode="numeric"
          {...form.field('number')}
          caution={sameNumber && `${sameNumber.nameEn} also has number ${sameNumber.number}.`}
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
      <AfterOpening>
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
              (await askToDeletePlayer(player)) && form.leave(() => navigation.popTo('TeamHub'))
            }
          />
        )}
      </AfterOpening>
    </Page>
  );
}
