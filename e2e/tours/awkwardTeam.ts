import { autoFill, emptyLineup, markFinal } from '../../src/rules';
import {
  aDocument,
  aMatch,
  aReview,
  aTeam,
  CREST,
  daysFromNow,
  exactSquad,
} from '../../tests/builders';

/** Long names, a crest, an injury, two matches and two reviews. */
export function awkwardTeam() {
  const players = exactSquad(20);
  Object.assign(players[1]!, {
    nameEn: 'Caoilfhionn Nic Giolla Phádraig-Breathnach',
    nameGa: 'Caoilfhionn Nic Giolla Phádraig Bhreathnach',
    notes: 'Takes the frees.',
  });
  Object.assign(players[5]!, { positions: ['RWB'] });
  Object.assign(players[15]!, { status: 'injured' });
  const scores = { p0: { Catching: 5, Kicking: 5, Fitness: 4 }, p1: { Catching: 1, Kicking: 1 } };
  return aDocument({
    team: aTeam({ crestUri: CREST, officers: [{ role: 'Manager', name: 'Nuala Tarpey' }] }),
    players,
    matches: [
      aMatch({ opponent: 'Kilmorna Rovers' }),
      aMatch({
        id: 'match002',
        opponent: 'Naomh Feichín',
        date: daysFromNow(-7),
        ...autoFill(emptyLineup(), players),
      }),
    ],
    reviews: [
      markFinal(
        aReview({ id: 'review00', title: 'Spring', createdAt: '2026-03-01T10:00:00.000Z' }),
        players,
      ),
      aReview({ scores, skills: ['Catching', 'Kicking', 'Fitness', 'Hand-passing'] }),
    ],
  });
}
