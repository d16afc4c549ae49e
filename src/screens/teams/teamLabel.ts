import { CODE_NAMES } from '../../components/game';
import { panelOf } from '../../rules';
import type { TeamDocument } from '../../types';
import { counted, dotted, nameKey } from '../../utils';

/** "Camogie · 24 players". Those who have left are not counted. */
export const teamDetail = ({ team, players }: TeamDocument): string =>
  dotted(CODE_NAMES[team.code], counted(panelOf(players).length, 'player'));

/** A team's name, numbered if another has it too, as teams from before that was refused may. */
export function teamLabel(document: TeamDocument, teams: readonly TeamDocument[]): string {
  const { name } = document.team;
  const alike = teams.filter(({ team }) => nameKey(team.name) === nameKey(name));
  return alike.length > 1 ? `${name} (${alike.indexOf(document) + 1})` : name;
}
