import {
  everyoneNamed,
  nameTeam,
  numberProblems,
  POSITION_FACTS,
  positionOf,
  someNames,
} from '../rules';
import type { Match, NameLanguage, Officer, Player, Team } from '../types';
import { counted, dayInFigures, spellDay } from '../utils';

const TERMS = {
  team: ['Team', 'Foireann'],
  opponent: ['Opponent', 'Freasúra'],
  competition: ['Competition', 'Comórtas'],
  date: ['Date', 'Dáta'],
  players: ['Players', 'Imreoirí'],
  subs: ['Substitutes', 'Ionadaithe'],
  officers: ['Officers', 'Oifigigh'],
  official: ["Official's signature", 'Síniú an Oifigigh'],
  referee: ["Referee's signature", 'Síniú an Réiteora'],
} as const;

export interface SheetLine {
  number: string;
  name: string;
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
function inLanguage(language: NameLanguage, english: string, irish: string | null): string {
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
    name: player ? inLanguage(language, player.nameEn, player.nameGa) : '',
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
    ],
    starters: {
      heading: term('players'),
      lines: starters.map(({ slot, player, number }) => {
        const { en, ga } = POSITION_FACTS[positionOf(slot)];
        return line(player, number, inLanguage(language, en, ga));
      }),
    },
    subs: { heading: term('subs'), lines: subs.map(({ player, number }) => line(player, number)) },
    officers: { heading: term('officers'), lines: team.officers },
    signatures: [term('official'), term('referee')],
  };
}

/** What the manager should know before printing. None of it stops the sheet. */
export function sheetWarnings(
  team: Team,
  match: Match,
  players: readonly Player[],
  language: NameLanguage,
): string[] {
  const named = nameTeam(match, players, team.numbering);
  const empty = named.starters.filter(({ player }) => !player).length;
  const noIrish = everyoneNamed(named).flatMap(({ player }) => (player.nameGa ? [] : [player]));
  return [
    ...(empty > 0 ? [`${counted(empty, 'position is', 'positions are')} empty.`] : []),
    ...(language !== 'en' && noIrish.length > 0
      ? [`No Irish name for ${someNames(noIrish)}, so the English is used.`]
      : []),
    ...numberProblems(named),
  ];
}
