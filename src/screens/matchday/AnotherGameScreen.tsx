import type { ReactElement } from 'react';
import * as v from 'valibot';
import { ActionButton, AppText, Page, Surface, TextField } from '../../components/common';
import { useForm, useRecord, useToday } from '../../hooks';
import { appStore } from '../../store';
import { fixtureSchema, type ScreenProps } from '../../types';
import { dotted, spellDay, tidy } from '../../utils';
import { anotherGameWords, fixtureGrade, fixtureWhere } from './fixtureWords';

const opponentSchema = v.pick(fixtureSchema, ['opponent']);

/** The next game of a blitz. All but the opponent comes from the game before. */
export function AnotherGameScreen({
  navigation,
  route,
}: ScreenProps<'AnotherGame'>): ReactElement | null {
  const before = useRecord('matches', route.params.matchId);
  const today = useToday();
  const form = useForm({ opponent: '' }, opponentSchema, (draft) => ({
    opponent: tidy(draft.opponent),
  }));
  if (!before) return null;

  const create = (): void => {
    const matchId = form.submit(({ opponent }) => appStore.anotherGame(before.id, opponent));
    if (!matchId) return;
    // The new pitch takes the old one's place, so that Back leads to the list after any game.
    form.leave(() => {
      navigation.popTo('TeamHub');
      navigation.navigate('Pitch', { matchId });
    });
  };

  return (
    <Page
      title={anotherGameWords(before.date, today)}
      pinned={<ActionButton label="Pick the team" onPress={create} />}
    >
      <Surface>
        <TextField
          label="Opponent"
          autoFocus
          enterKeyHint="go"
          onSubmitEditing={create}
          {...form.field('opponent')}
        />
        <AppText kind="label">
          {dotted(spellDay(before.date), fixtureGrade(before), fixtureWhere(before))}
        </AppText>
        <AppText kind="detail">
          {`It starts from the team against ${before.opponent}, and anyone who can't make that game is away for this one too.`}
        </AppText>
      </Surface>
    </Page>
  );
}
