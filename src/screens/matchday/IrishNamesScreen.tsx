import type { ReactElement } from 'react';
import * as v from 'valibot';
import { ActionButton, AppText, Page, Surface, TextField } from '../../components/common';
import { useNotify } from '../../contexts';
import { useForm, usePlayers } from '../../hooks';
import { nameOf } from '../../rules';
import { appStore } from '../../store';
import { playerDetailsSchema, type ScreenProps } from '../../types';
import { counted, tidy, withIds } from '../../utils';

const namesSchema = v.object({ names: v.array(playerDetailsSchema.entries.nameGa) });

/** One field for each player on a sheet who has no Irish name. Saving is one undo step. */
export function IrishNamesScreen({ route }: ScreenProps<'IrishNames'>): ReactElement {
  const squad = usePlayers();
  const notify = useNotify();
  const players = withIds(squad, route.params.playerIds);
  const form = useForm({ names: players.map(() => '') }, namesSchema, ({ names }) => ({
    names: names.map((name) => tidy(name) || null),
  }));

  function save(): void {
    const isSaved = form.submit(({ names }) => {
      const changes = new Map(
        players.flatMap(({ id }, at) => (names[at] ? [[id, { nameGa: names[at] }] as const] : [])),
      );
      if (changes.size === 0) return true;
      const headline = `${counted(changes.size, 'Irish name')} added`;
      if (!appStore.editPlayers(changes, headline)) return false;
      notify({ headline, offersUndo: true });
      return true;
    });
    if (isSaved) form.leave();
  }

  return (
    <Page title="Irish names" pinned={<ActionButton label="Save names" onPress={save} />}>
      <Surface>
        <AppText kind="detail">
          Each is kept for every sheet. Leave one blank to print the English name.
        </AppText>
        {players.map((player, at) => {
          const isLast = at === players.length - 1;
          return (
            <TextField
              key={player.id}
              label={nameOf(player, squad)}
              placeholder="Irish name"
              value={form.draft.names[at]}
              onChangeText={(text) =>
                form.set({ names: form.draft.names.map((name, of) => (of === at ? text : name)) })
              }
              enterKeyHint={isLast ? 'done' : 'next'}
              submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
              onSubmitEditing={() => form.focus(`names.${at + 1}`)}
              {...form.stateOf(`names.${at}`)}
            />
          );
        })}
      </Surface>
    </Page>
  );
}
