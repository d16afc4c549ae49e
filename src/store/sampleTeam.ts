import { nextSunday } from 'date-fns/nextSunday';
import { BLANK_PLAYER, emptyLineup } from '../rules';
import type { Position, Status, TeamDocument } from '../types';
import { dayOf } from '../utils';
import type { StoreDeps } from './editor';

/** Invented players: English name, Irish name, rating, positions and status. */
const PANEL: [string, string, number, Position[], Status?][] = [
  ['Cillian Brody', 'Cillian Mac Bruaideadha', 4, ['GK']],
  ['Darragh Culhane', 'Darach Ó Cathláin', 3, ['RCB', 'LCB']],
  ['Eoin Dunleavy', 'Eoin Ó Duinnshléibhe', 5, ['FB', 'CB']],
  ['Fionn Garrihy', 'Fionn Mag Fhearadhaigh', 4, ['LCB']],
  ['Oisín Hession', 'Oisín Ó hOisín', 4, ['RWB', 'LWB']],
  ['Ruairí Kilduff', 'Ruairí Mac Giolla Dhuibh', 4, ['FB']],
  ['Tadhg Lavelle', 'Tadhg Ó Maolfhábhail', 3, ['LWB']],
  ['Conall Mulkerrin', 'Conall Ó Maoilchiaráin', 5, ['MF']],
  ['Pádraig Nyhan', 'Pádraig Ó Niatháin', 4, ['MF', 'CF']],
  ['Senan Ruane', 'Seanán Ó Ruáin', 3, ['RWF', 'LWF']],
  ['Cathal Scahill', 'Cathal Mac Scaithil', 5, ['CF', 'FF']],
  ['Dónal Tansey', 'Dónall Mac an Tánaiste', 4, ['LWF']],
  ['Lorcan Verling', 'Lorcán Feoirling', 4, ['RCF', 'LCF']],
  ['Niall Warde', 'Niall Mac an Bhaird', 4, ['FF']],
  ['Rónán Bohan', 'Rónán Ó Buacháin', 3, ['LCF']],
  ['Barry Cawley', 'Barra Mac Amhlaoibh', 3, ['GK']],
  ['Colm Devaney', 'Colm Ó Duibheannaigh', 3, ['RCB']],
  ['Fiachra Egan', 'Fiachra Mac Aogáin', 2, ['RWB']],
  ['Tomás Finnerty', 'Tomás Ó Fiannachta', 3, ['MF']],
  ['Kacper Nowicki', '', 3, ['RWF', 'MF']],
  ['Séamus Gilsenan', 'Séamus Mac Giolla Seanáin', 2, ['RCF']],
  ['Tobi Adeleke', '', 3, ['FF', 'LCF']],
  ['Iarla Hanrahan', 'Iarla Ó hAnracháin', 2, ['LCB', 'LWB']],
  ['Mark Lenehan', 'Marcas Ó Leannacháin', 2, ['LWF', 'CF']],
  ['Odhrán Moylan', 'Odhrán Ó Maoláin', 4, ['CB'], 'injured'],
  ['Shane Quill', 'Seán Ó Cuill', 3, ['LCF', 'RCF'], 'out'],
];

/** An ordinary team to try the app on, with a match next Sunday. */
export function sampleTeam({ newId, now }: StoreDeps): TeamDocument {
  const teamId = newId();
  const createdAt = now().toISOString();
  return {
    team: {
      id: teamId,
      name: 'Sample Juniors',
      code: 'football',
      clubName: 'Ballynarra Gaels',
      crestUri: null,
      primaryColour: '#7A1230',
      secondaryColour: '#F5C400',
      officers: [{ role: 'Manager', name: 'Nuala Tarpey' }],
      defaultNameLang: 'en',
      numbering: 'position',
      createdAt,
    },
    players: PANEL.map(([nameEn, nameGa, rating, positions, status = 'available'], at) => ({
      id: newId(),
      teamId,
      ...BLANK_PLAYER,
      nameEn,
      nameGa: nameGa || null,
      number: at + 1,
      positions,
      isKeeper: positions.includes('GK'),
      status,
      rating,
    })),
    matches: [
      {
        id: newId(),
        teamId,
        opponent: 'Kilmorna Rovers',
        date: dayOf(nextSunday(now())),
        competition: 'Junior League',
        venue: 'home',
        ...emptyLineup(),
        updatedAt: createdAt,
      },
    ],
    sessions: [],
    reviews: [],
  };
}
