import { useState, type ReactElement } from 'react';
import {
  ActionButton,
  ChoiceChips,
  DayField,
  Page,
  Surface,
  TextField,
  TickRow,
} from '../../components/common';
import { useForm, useTeam } from '../../hooks';
import { lastTeamNamed } from '../../rules';
import { confirmDelete } from '../../services';
import { appStore } from '../../store';
import { fixtureSchema, type Fixture, type Match, type ScreenProps } from '../../types';
import { dayOf, dotted, spellDay, tidy, withId } from '../../utils';
import { fixtureTitle } from './fixtureWords';

const tidied = (draft: Fixture): Fixture => ({
  ...draft,
  opponent: tidy(draft.opponent),
  competition: tidy(draft.competition),
});

export function MatchSetupScreen({ navigation, route }: ScreenProps<'MatchSetup'>): ReactElement {
  const matches = useTeam((document) => document.matches);
  const match = withId(matches, route.params.matchId);
  const blank: Fixture = { opponent: '', date: dayOf(new Date()), competition: '', venue: 'home' };
  const form = useForm<Fixture, Fixture>(match ?? blank, fixtureSchema, tidied);
  const [startsFromLast, setStartsFromLast] = useState(false);
  const last = route.params.matchId ? undefined : lastTeamNamed(matches, form.draft.date);

  function create(): void {
    const matchId = form.submit((fixture) =>
      appStore.createMatch(fixture, startsFromLast ? last : undefined),
    );
    if (matchId) form.leave(() => navigation.replace('Pitch', { matchId }));
  }

  async function remove({ id, opponent }: Match): Promise<void> {
    if (!(await confirmDelete(`the match against ${opponent}`, 'Its team goes with it.'))) return;
    form.leave(() => navigation.popTo('TeamHub'));
    appStore.deleteMatch(id);
  }

  return (
    <Page
      title={route.params.matchId ? 'Edit match' : 'New match'}
      pinned={
        match ? (
          <ActionButton
            label="Save match"
            onPress={() =>
              form.submit((fixture) => appStore.editMatch(match.id, fixture)) && form.leave()
            }
          />
        ) : (
          <ActionButton label="Pick the team" onPress={create} />
        )
      }
    >
      <Surface>
        <TextField label="Opponent" {...form.field('opponent')} />
        <DayField label="Date" day={form.draft.date} onPick={(date) => form.set({ date })} />
        <TextField label="Competition" {...form.field('competition')} />
        <ChoiceChips
          label="Venue"
          choices={
            [
              ['home', 'Home'],
              ['away', 'Away'],
            ] as const
          }
          value={form.draft.venue}
          onChoose={(venue) => form.set({ venue })}
        />
        {last && (
          <TickRow
            title="Start from the last match's team"
            detail={dotted(fixtureTitle(last), spellDay(last.date))}
            ticked={startsFromLast}
            onPress={() => setStartsFromLast(!startsFromLast)}
          />
        )}
      </Surface>
      {match && (
        <ActionButton
          kind="danger"
          label="Delete match"
          icon="trash-can-outline"
          onPress={() => remove(match)}
        />
      )}
    </Page>
  );
}
