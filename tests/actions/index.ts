import { aTeam, CREST, pick } from '../builders';
import type { Launched } from '../launch';
import { fixtureChoices } from './fixtures';
import { importChoices } from './import';
import { pitchChoices } from './pitch';
import { reviewChoices } from './review';
import { squadChoices } from './squad';
import { trainingChoices } from './training';

const AREAS = [
  pitchChoices,
  pitchChoices,
  fixtureChoices,
  squadChoices,
  importChoices,
  trainingChoices,
  reviewChoices,
];

/** Chooses one action from anywhere in the app, from what is on screen now. Call it to act. */
export function chooseAction(app: Launched, random: () => number): () => unknown {
  const { appStore, state, open } = app;
  if (state().teams.length === 0 || random() < 0.02)
    return random() < 0.5
      ? appStore.createSampleTeam
      : () => appStore.createTeam(aTeam({ id: `t${random()}` }));
  if (!open() || random() < 0.05) appStore.openTeam(pick(state().teams, random).team.id);
  const { team } = open();
  if (random() < 0.005) return () => appStore.deleteTeam(team.id);
  if (random() < 0.05)
    return () =>
      appStore.editTeam(team.id, {
        crestUri: pick([CREST, null], random),
        numbering: pick(['squad', 'position'] as const, random),
      });
  if (random() < 0.1) return pick([appStore.undo, appStore.undo, appStore.redo], random);
  return pick(pick(AREAS, random)(app, random), random);
}

export const anyAction = (app: Launched, random: () => number): unknown =>
  chooseAction(app, random)();
