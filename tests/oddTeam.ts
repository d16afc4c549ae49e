import { autoFill, emptyLineup } from '../src/rules';
import { PNG_URI_PREFIX, type TeamDocument } from '../src/types';
import { aDocument, aMatch, aPlayer, aReview, aTeam, daysFromNow } from './builders';
import { aSession } from './sessionBuilders';

/** Names that every object already has, and ids that a screen might use for something else. */
const ODD_IDS = ['constructor', 'toString', 'hasOwnProperty', 'length', 'new', '0', 'a/b', 'GK'];

// prettier-ignore
const ODD_NAMES = [
  'constructor', '\u200B', '\uD83D', '  Úna  ', '(removed)', '<b>&"', '=1+1', '$& [(', 'X'.repeat(60),
];

/** Values that keep every rule of the format, and that only an edited backup could hold. */
export function oddTeam(): TeamDocument {
  const players = Array.from({ length: 18 }, (_, at) =>
    aPlayer(at, {
      id: ODD_IDS[at] ?? `p${at}`,
      nameEn: ODD_NAMES[at % ODD_NAMES.length],
      nameGa: at % 2 === 0 ? '' : ' ',
      number: 99,
      isKeeper: at % 5 === 0,
      positions: at % 4 === 0 ? [] : [at % 4 === 1 ? 'GK' : 'FB'],
    }),
  );
  const lineup = autoFill(emptyLineup(), players);
  const ids = players.map(({ id }) => id);
  Object.assign(players[1]!, { status: 'injured', joinedOn: '9999-12-31' });
  Object.assign(players[2]!, { leftOn: '0000-01-01' });
  const skills = ['constructor', 'toString', 'Pace', 'pace', ' 7'];
  const scores = { constructor: { constructor: 5 }, toString: {}, gone: { Pace: 1 } };
  return aDocument({
    team: aTeam({
      crestUri: `${PNG_URI_PREFIX}iVBORw0KGgo=`,
      primaryColour: '#fff',
      secondaryColour: '#fff',
      officers: [
        { role: '', name: '' },
        { role: 'constructor', name: '\uD83D' },
      ],
      numbering: 'squad',
      seasonStarts: ['9999-12-31', '0000-01-01', '0000-01-01'],
      createdAt: '0000-01-01',
    }),
    players,
    matches: [
      aMatch({ ...lineup, id: 'new', guessed: ['FB', 'FB'], captain: ids[17], panelSize: 7 }),
      aMatch({ id: 'first', date: '0000-01-01', guessed: ['GK'], autoPlaced: ['FF'] }),
      aMatch({ ...emptyLineup(7), id: 'last', date: '9999-12-31', guessed: ['FB'], subs: ids }),
      aMatch({ id: 'constructor', date: daysFromNow(0), jerseys: { length: 1, new: 1 } }),
    ],
    sessions: [
      aSession([ids, []], { id: 'new', standInKeepers: ids }),
      aSession([], { id: 'constructor', date: '0000-01-01' }),
      aSession([[ids[0]!], []], { id: 'last', date: '9999-12-31' }),
    ],
    reviews: [
      aReview({ id: 'empty', status: 'final', createdAt: '0000-01-01' }),
      aReview({ id: 'constructor', status: 'final', skills, scores, finalNames: { length: '' } }),
      aReview({ id: 'new', skills, scores, createdAt: '9999-12-31T24:00:00Z', reportText: '' }),
    ],
  });
}
