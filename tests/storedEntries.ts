import { writeStoredTeam } from '../src/formats/storedTeam';
import { crestKeyPrefix, INDEX_KEY, teamKey, writeIndex } from '../src/store/storage/keys';
import type { TeamDocument } from '../src/types';

/** The keys and values of a phone that holds these teams. */
export function storedEntries(teams: TeamDocument[]): [string, string][] {
  const entries = teams.flatMap((document): [string, string][] => {
    const { id, crestUri } = document.team;
    const crestKey = crestUri && `${crestKeyPrefix(1, id)}first`;
    const team: [string, string] = [teamKey(1, id), writeStoredTeam(document, crestKey)];
    return crestKey && crestUri ? [team, [crestKey, crestUri]] : [team];
  });
  return [
    ...entries,
    [
      INDEX_KEY,
      writeIndex({ edition: 1, teamIds: teams.map(({ team }) => team.id), lastBackup: null }),
    ],
  ];
}
