import { nameOf, nameTeam, POSITION_FACTS, positionOf } from '../rules';
import type { Match, NameLanguage, Officer, Player, Team } from '../types';
import { dayInFigures, fold, spellDay } from '../utils';

const TERMS = {
  team: ['Team', 'Foireann'],
  opponent: ['Opponent', 'Freasúra'],
  competition: ['Competition', 'Comórtas'],
  date: ['Date', 'Dáta'],
  time: ['Time', 'Am'],
  ground: ['Ground', 'Ionad'],
  captain: ['Captain', 'Captaen'],
  players: ['Players', 'Imreoirí'],
  subs: ['Substitutes', 'Ionadaithe'],
  officers: ['Officers', 'Oifigigh'],
  official: ["Official's signature", 'Síniú an Oifigigh'],
  referee: ["Referee's signature", 'Síniú an Réiteora'],
} as const;

/** The usual roles, however they were typed. Any other is printed as it is. */
const IRISH_ROLES = new Map([
  ['manager', 'Bainisteoir'],
  ['selector', 'Roghnóir'],
  ['secretary', 'Rúnaí'],
  ['captain', 'Captaen'],
  ...['chairperson', 'chairman', 'chairwoman', 'chair'].map(
    (role) => [role, 'Cathaoirleach'] as const,
  ),
]);

export interface SheetLine {
  number: string;
  name: string;
  /** The word for it, on the captain's line alone. */
  captain: string;
  position: string;
}

/** All that the sheet shows. The preview and the printed page are both drawn from this. */
export interface TeamSheet {
  title: string;
  crestUri: string | null;
  primaryColour: string;
  secondaryColour: string;
  facts: { label: string; value: string }[];
  starters: { heading: string; lines: SheetLine[] };
  subs: { heading: string; lines: SheetLine[] };
  officers: { heading: string; lines: Officer[] };
  signatures: string[];
}

/** "Irish (English)" in Both. English stands in where there is no Irish. */
function inLanguage(language: NameLanguage, english: string, irish?: string | null): string {
  if (language === 'en' || !irish || irish === english) return english;
  return language === 'ga' ? irish : `${irish} (${english})`;
}

export function teamSheet(
  team: Team,
  match: Match,
  players: readonly Player[],
  language: NameLanguage,
): TeamSheet {
  const term = (key: keyof typeof TERMS): string =>
    inLanguage(language, TERMS[key][0], TERMS[key][1]);
  const line = (player: Player | null, number: number | null, position = ''): SheetLine => ({
    number: String(number ?? ''),
    name: player ? nameOf(player, players, inLanguage(language, player.nameEn, player.nameGa)) : '',
    captain: player && player.id === match.captain ? term('captain') : '',
    position,
  });
  const { starters, subs } = nameTeam(match, players, team.numbering);
  return {
    title: team.clubName || team.name,
    crestUri: team.crestUri,
    primaryColour: team.primaryColour,
    secondaryColour: team.secondaryColour,
    facts: [
      { label: term('team'), value: team.name },
      { label: term('opponent'), value: match.opponent },
      { label: term('competition'), value: match.competition },
      { label: term('date'), value: (language === 'en' ? spellDay : dayInFigures)(match.date) },
      ...(['ground', 'time'] as const).flatMap((key) =>
        match[key] ? [{ label: term(key), value: match[key] }] : [],
      ),
    ],
    starters: {
      heading: term('players'),
      lines: starters.map(({ slot, player, number }) => {
        const { en, ga } = POSITION_FACTS[positionOf(slot)];
        return line(player, number, inLanguage(language, en, ga));
      }),
    },
    subs: { heading: term('subs'), lines: subs.map(({ player, number }) => line(player, number)) },
    officers: {
      heading: term('officers'),
      lines: team.officers
        .filter(({ name }) => name.trim() !== '')
        .map(({ role, name }) => ({
          role: inLanguage(language, role, IRISH_ROLES.get(fold(role))),
          name,
        })),
    },
    signatures: [term('official'), term('referee')],
  };
}
