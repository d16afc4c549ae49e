import { useState, type ReactElement } from 'react';
import {
  ActionButton,
  ChoiceChips,
  DayField,
  Notice,
  Page,
  Surface,
  TextField,
  TickRow,
} from '../../components/common';
import { useNotify } from '../../contexts';
import { useForm, usePlayers, useTeam, useToday } from '../../hooks';
import { lastTeamNamed, rescheduled } from '../../rules';
import { confirmDelete } from '../../services';
import { appStore, type MatchDetails } from '../../store';
import type { Match, ScreenProps } from '../../types';
import { dateOf, dotted, spellDay, withId } from '../../utils';
import { MatchExtras } from './components/MatchExtras';
import { fixtureTitle, teamChangeWords } from './fixtureWords';
import {
  blankDraft,
  detailsOf,
  draftOf,
  matchDetailsSchema,
  usesExtras,
  type MatchDraft,
} from './matchDraft';

const VENUES = [
  ['home', 'Home'],
  ['away', 'Away'],
  ['neutral', 'Neutral'],
] as const;

export function MatchSetupScreen({ navigation, route }: ScreenProps<'MatchSetup'>): ReactElement {
  const matches = useTeam((document) => document.matches);
  const players = usePlayers();
  const today = useToday();
  const notify = useNotify();
  const match = withId(matches, route.params.matchId);
  const form = useForm<MatchDraft, MatchDetails>(
    match ? draftOf(match) : blankDraft(matches, today),
    matchDetailsSchema,
    detailsOf,
  );
  const { date } = form.draft;
  const [startsFromLast, setStartsFromLast] = useState(false);
  const last = route.params.matchId ? undefined : lastTeamNamed(matches, date);
  const moved = match && rescheduled(match, date, players, { today, now: dateOf(today) });
  const teamChange = match && moved && teamChangeWords(match, moved, players);

  function create(): void {
    const matchId = form.submit((details) =>
      appStore.createMatch(details, startsFromLast ? last : undefined),
    );
    if (matchId) form.leave(() => navigation.replace('Pitch', { matchId }));
  }

  function save({ id }: Match): void {
    const isSaved = form.submit((_, changed) => {
      if (Object.keys(changed).length === 0) return true;
      if (!appStore.editMatch(id, changed)) return false;
      notify({ headline: 'Match saved', detail: teamChange ?? undefined, offersUndo: true });
      return true;
    });
    if (isSaved) form.leave();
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
          <ActionButton label="Save match" onPress={() => save(match)} />
        ) : (
          <ActionButton label="Pick the team" onPress={create} />
        )
      }
    >
      <Surface>
        <TextField label="Opponent" {...form.field('opponent')} />
        <DayField label="Date" day={date} onPick={(picked) => form.set({ date: picked })} />
        {teamChange && (
          <Notice
            tone={moved.beforeMove ? 'caution' : 'plain'}
            headline={teamChange}
            detail={
              moved.beforeMove
                ? 'They are not available now. Undo, or putting the date back, brings them back.'
                : 'The team goes back to how it was before the match was moved.'
            }
          />
        )}
        <TextField label="Competition" {...form.field('competition')} />
        <ChoiceChips
          label="Venue"
          choices={VENUES}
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
      <MatchExtras
        form={form}
        startsOpen={usesExtras(match ?? matches.at(-1))}
        isThrownIn={match?.play !== undefined}
      />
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
