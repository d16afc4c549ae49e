import { createAppStore } from '../src/store/appStore';
import { openTeamOf } from '../src/store/state';
import type { TeamDocument } from '../src/types';
import { randomId, seeded } from './builders';
import { FakeStorage } from './fakes/storage';
import { storedEntries } from './storedEntries';

let launches = 0;

/** Starts the store on some storage, as the app does at launch. */
export async function launch(storage: FakeStorage, now = () => new Date()) {
  const random = seeded(++launches);
  const appStore = createAppStore(storage, {
    now,
    random,
    newId: () => randomId(random),
  });
  await appStore.load();
  return {
    appStore,
    storage,
    state: appStore.store.getState,
    open: () => openTeamOf(appStore.store.getState())!,
  };
}

export type Launched = Awaited<ReturnType<typeof launch>>;

/** Starts on a phone that holds these teams, with the first one open. */
export async function launchWith(...teams: TeamDocument[]) {
  const app = await launch(new FakeStorage(storedEntries(teams)));
  if (teams[0]) app.appStore.openTeam(teams[0].team.id);
  return app;
}

/** The teams that a fresh launch would find, leaving the storage itself untouched. */
export const afterRestart = async (storage: FakeStorage) =>
  (await launch(new FakeStorage(storage.values))).state();
