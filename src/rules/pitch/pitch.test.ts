import * as fc from 'fast-check';
import { aDocument, aMatch, aTeam, exactSquad, randomSquad, seeded } from '../../../tests/builders';
import type { Lineup, Slot } from '../../types';
import { autoFill } from '../fill';
import {
  carryOver,
  emptyLineup,
  END_OF_BENCH,
  fieldOf,
  forgetPlayer,
  jerseysWorn,
  lastTeamNamed,
  matchesAfterNumbering,
  movePlayer,
  nameTeam,
  placesIn,
  startersOf,
  threeUpTicks,
  throwIn,
  usualPlaces,
  withAway,
  withdrawPlayer,
  withJersey,
  withPanelSize,
  withSize,
  withTeamOf,
  type Place,
} from '.';

const players = exactSquad(20);
const full = autoFill(emptyLineup(), players);
const threeUp: Lineup = { ...full, threeUp: ['p12', 'p13', 'p14'] };
const at = (slot: Slot): Place => ({ kind: 'slot', slot });
const injured = (id: string) =>
  players.map((one) => (one.id === id ? { ...one, status: 'injured' as const } : one));

describe('the size of a side', () => {
  test('from any size to any other, nobody moves who need not, and no starter goes unnamed', () => {
    const size = fc.integer({ min: 7, max: 15 });
    fc.assert(
      fc.property(
        fc.nat(),
        size,
        size,
        fc.integer({ min: 15, max: 40 }),
        (seed, from, to, many) => {
          const squad = randomSquad(many, seeded(seed));
          const before = autoFill(emptyLineup(from), squad);
          const after = withSize(before, to, squad);
          expect(placesIn(after.slots)).toEqual(usualPlaces(to));
          expect(startersOf(after)).toHaveLength(Math.min(from, to));
          for (const slot of usualPlaces(from).filter((one) => one in after.slots))
            expect(after.slots[slot]).toBe(before.slots[slot]);
          const named = [...startersOf(after), ...after.subs];
          expect(named).toEqual(expect.arrayContaining(startersOf(before)));
          expect(to + after.subs.length).toBeLessThanOrEqual(30);
          const { starters, subs } = nameTeam(after, squad, 'position');
          expect([...starters, ...subs].map(({ number }) => number)).toEqual(
            Array.from({ length: to + subs.length }, (_, order) => order + 1),
          );
        },
      ),
      { seed: 14 },
    );
  });

  test('an outfield starter takes her place with her, but the goal stays', () => {
    const side = autoFill(emptyLineup(13), players);
    const moved = movePlayer(side, side.slots.CB!, at('FB'));
    expect([moved.slots.FB, 'CB' in moved.slots]).toEqual([side.slots.CB, false]);
    expect(moved.autoPlaced).toHaveLength(12);
    expect(movePlayer(side, 'p0', at('FB'))).toBe(side);
    expect(movePlayer(side, side.subs[0]!, at('FB'))).toBe(side);
  });

  test('a panel keeps its size through a fill, a change of size and the next match', () => {
    const panel = withPanelSize(full, 18, players);
    const next = withSize(carryOver(panel, injured('p1')), 13, injured('p1'));
    for (const { slots, subs } of [autoFill(panel, players), autoFill(next, injured('p1'))])
      expect(placesIn(slots).length + subs.length).toBe(18);
  });
});

describe('three up', () => {
  test('whoever replaces one of the three takes the arrow, at once or later', () => {
    expect(movePlayer(threeUp, 'p16', at('FF')).threeUp).toEqual(['p12', 'p14', 'p16']);
    const gap = withdrawPlayer(threeUp, 'p13');
    expect([gap.threeUp, gap.threeUpDraft]).toEqual([[], ['p12', 'p14']]);
    expect(movePlayer(gap, 'p16', at('FF')).threeUp).toEqual(['p12', 'p14', 'p16']);
    const across = movePlayer(gap, 'p12', at('FF'));
    expect(movePlayer(across, 'p16', at('RCF')).threeUp).toEqual(['p12', 'p14', 'p16']);
  });

  test('two ticks are carried over when the third player is unavailable', () => {
    expect(threeUpTicks(carryOver(threeUp, injured('p13')))).toEqual(['p12', 'p14']);
  });
});

describe('after the throw-in', () => {
  const live = throwIn(threeUp);

  test('a player may come back on, and the starting team and its arrows stay', () => {
    const after = movePlayer(movePlayer(live, 'p16', at('FF')), 'p13', at('CB'));
    expect(after.play!.substitutions).toEqual([
      ['p16', 'p13'],
      ['p13', 'p5'],
    ]);
    expect(threeUpTicks(after)).toEqual(['p12', 'p14', 'p16']);
    expect(after).toMatchObject({ slots: full.slots, subs: full.subs, threeUp: threeUp.threeUp });
  });

  test('a gap is filled for whoever left it, and going back into it is no substitution', () => {
    const short = withdrawPlayer(withdrawPlayer(live, 'p2'), 'p5');
    expect(movePlayer(short, 'p17', at('FB')).play!.substitutions).toEqual([['p17', 'p2']]);
    const back = movePlayer(movePlayer(live, 'p2', END_OF_BENCH), 'p2', at('FB'));
    expect([back.play!.substitutions, fieldOf(back)]).toEqual([[], full.slots]);
  });

  test('one who has played cannot be away or left out, but can be deleted', () => {
    const after = movePlayer(live, 'p16', at('FF'));
    expect(withAway(after, 'p13', true)).toBe(after);
    expect(movePlayer(after, 'p13', { kind: 'unselected' })).toBe(after);
    expect(JSON.stringify(forgetPlayer(after, 'p13'))).not.toContain('"p13"');
  });
});

describe('jerseys', () => {
  test('a number set by hand is exchanged with its wearer, and follows the player', () => {
    const set = withJersey(full, 'p2', 14, players, 'position');
    expect(jerseysWorn(set, players, 'position')).toMatchObject({ p2: 14, p13: 3, p3: 4 });
    expect(jerseysWorn(movePlayer(set, 'p2', at('CB')), players, 'position').p2).toBe(14);
  });

  test("a change of the team's numbering leaves past matches alone", () => {
    const squad = players.map((one) => ({ ...one, number: one.number! + 40 }));
    const matches = ['2026-05-01', '2026-07-01'].map((date) => aMatch({ ...full, date }));
    const changed = matchesAfterNumbering(aDocument({ matches }), 'squad', '2026-06-01');
    expect(changed.map((match) => jerseysWorn(match, squad, 'squad').p0)).toEqual([1, 41]);
    const back = aDocument({ team: aTeam({ numbering: 'squad' }), matches: changed });
    expect(matchesAfterNumbering(back, 'position', '2026-06-01')).toEqual(matches);
  });
});

describe("the last match's team", () => {
  test('is the one played last, by time within a day', () => {
    const games = ['12:00', '10:00', '11:00'].map((time) =>
      aMatch({ ...full, id: time, date: '2026-06-01', time }),
    );
    expect(lastTeamNamed(games, '2026-06-01')?.id).toBe('12:00');
    expect(lastTeamNamed(games, games[2]!)?.id).toBe('10:00');
    expect(lastTeamNamed(games, '2026-05-31')).toBeUndefined();
  });

  test("brings its captain, and keeps this match's size and absentees", () => {
    const copied = withTeamOf(
      withAway(emptyLineup(13), 'p1', true),
      { ...withAway(full, 'p19', true), captain: 'p5' },
      players,
    );
    expect(copied).toMatchObject({ away: ['p1'], captain: 'p5', slots: { RCB: null } });
    expect(placesIn(copied.slots)).toHaveLength(13);
  });
});
