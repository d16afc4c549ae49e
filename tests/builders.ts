import { BLANK_PLAYER, emptyLineup, positionOf } from '../src/rules';
import {
  POSITIONS,
  SLOTS,
  type Match,
  type Player,
  type Review,
  type Team,
  type TeamDocument,
} from '../src/types';
import { dayOf } from '../src/utils';

export const TEAM_ID = 'team0001';

/** A 64 × 32 PNG on a transparent ground. */
export const CREST =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAEAAAAAgCAMAAACVQ462AAAACVBMVEX////1xAALXTuV0EowAAAAAXRSTlMAQObYZgAAAF5JREFUSMft1TEOwCAMBEFv/v/oiAoFKch4Cyi4mpsG2Y44PLS4NmWDb2R9mQAngBQsAFJob58xCwC/QFLYDjABUsIFTvhGD+hZ8NO4f6H4nei3cui7MBCVejfK7VReR6UDX5TnzxAAAAAASUVORK5CYII=';

export function seeded(seed: number): () => number {
  let state = seed >>> 0;
  return () => {
    state = (state + 0x9e3779b9) >>> 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return ((mixed ^ (mixed >>> 15)) >>> 0) / 2 ** 32;
  };
}

export const pick = <Item>(items: readonly Item[], random: () => number): Item =>
  items[Math.floor(random() * items.length)]!;

export const randomId = (random: () => number): string =>
  Array.from({ length: 8 }, () => Math.floor(random() * 36).toString(36)).join('');

const FIRST =
  'Aoife Niamh Orla Ciara Sadhbh Róisín Clodagh Éabha Méabh Laoise Sinéad Caoimhe Úna Gráinne Saoirse Áine Bláthnaid Eimear Doireann Fiadh Muireann Tara Zofia'.split(
    ' ',
  );
const LAST =
  'Brannock Corrigan Devane Fallon Garvey Hanley Keaveney Larkin Mannion Naughton O’Dea Prendergast Quirke Rabbitte Scanlon Tierney Varley Whelehan Yore Ansbro Bolger Cregg Dolphin Ennis Furey Gaule Hynes Igoe Jordan'.split(
    ' ',
  );

/** Invented names, all different for the first 667. */
export const nameAt = (at: number): string =>
  `${FIRST[at % FIRST.length]} ${LAST[at % LAST.length]}`;

export const aPlayer = (at: number, details: Partial<Player> = {}): Player => ({
  id: `p${at}`,
  teamId: TEAM_ID,
  ...BLANK_PLAYER,
  nameEn: nameAt(at),
  isKeeper: details.positions?.includes('GK') ?? false,
  ...details,
});

/** One player for each slot in turn, each with exactly that position. */
export const exactSquad = (size: number): Player[] =>
  Array.from({ length: size }, (_, at) =>
    aPlayer(at, {
      number: at < 99 ? at + 1 : null,
      positions: [positionOf(SLOTS[at % 15]!)],
      rating: at < 15 ? 3 + (at % 3) : 1 + (at % 2),
    }),
  );

export const randomSquad = (size: number, random: () => number): Player[] =>
  Array.from({ length: size }, (_, at) =>
    aPlayer(at, {
      number: at < 99 ? at + 1 : null,
      rating: pick([1, 2, 2, 3, 3, 3, 4, 4, 5], random),
      positions: [
        ...new Set(
          Array.from({ length: pick([0, 1, 1, 1, 2, 2, 3], random) }, () =>
            pick(POSITIONS, random),
          ),
        ),
      ],
    }),
  );

export const aTeam = (details: Partial<Team> = {}): Team => ({
  id: TEAM_ID,
  name: 'U14 Girls',
  code: 'football',
  clubName: 'Ballynarra Gaels',
  crestUri: null,
  primaryColour: '#12204A',
  secondaryColour: '#74B9E8',
  officers: [],
  defaultNameLang: 'en',
  numbering: 'position',
  createdAt: '2026-01-10T10:00:00.000Z',
  ...details,
});

export const daysFromNow = (days: number): string =>
  dayOf(new Date(Date.now() + days * 86_400_000));

export const aMatch = (details: Partial<Match> = {}): Match => ({
  id: 'match001',
  teamId: TEAM_ID,
  opponent: 'Kilmorna',
  date: daysFromNow(3),
  competition: 'League',
  venue: 'home',
  ...emptyLineup(),
  updatedAt: '2026-01-10T10:00:00.000Z',
  ...details,
});

export const aReview = (details: Partial<Review> = {}): Review => ({
  id: 'review01',
  teamId: TEAM_ID,
  title: 'Mid-season',
  createdAt: '2026-06-01T10:00:00.000Z',
  status: 'draft',
  skills: ['Catching', 'Kicking', 'Fitness'],
  scores: {},
  reportText: null,
  ...details,
});

export const aDocument = (parts: Partial<TeamDocument> = {}): TeamDocument => ({
  team: aTeam(),
  players: [],
  matches: [],
  sessions: [],
  reviews: [],
  ...parts,
});
