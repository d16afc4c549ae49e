import { daysFromNow } from '../../tests/builders';
import { aSession } from '../../tests/sessionBuilders';
import { awkwardTeam } from './awkwardTeam';
import type { Tour } from './tour';

export const trainingTour: Tour = async ({ manager, visit, look }) => {
  const sessions = [
    aSession([], { id: 'unsplit1', date: daysFromNow(-14), present: ['p0', 'p1', 'p2'] }),
    aSession(
      [
        ['p0', 'p1', 'p8'],
        ['p2', 'p3', 'p9'],
      ],
      { date: daysFromNow(-7) },
    ),
  ];
  await manager.startIn({ ...awkwardTeam(), sessions }, 'Training');
  await look('attendance');
  await visit('sides', 'Split into 2 teams');
  await visit('stand-in', /^No keeper/);
  await manager.press(manager.page.getByRole('radio').first());
  await manager.tap(/^Orla Devane/);
  // At the top, where the heads that stay in view lie over nothing.
  await manager.page.evaluate(() =>
    document.querySelectorAll('div').forEach((one) => (one.scrollTop = 0)),
  );
  await look('sides-uneven');
  await visit('whos-here', "Who's here");
  await visit('count', 'Back to the teams', '2 teams');
  await manager.choose(/^3 teams/);
  await look('three-sides');
  await manager.press(manager.button(/Move to another team$/).first());
  await look('move');
  await visit('sides-image', 'Close', 'Share');
  await manager.tap('Back', '3 teams');
  await manager.choose(/^4 teams/);
  await look('four-sides');
  await visit('sessions', 'Earlier sessions');
  await visit('past-unsplit', /Not split$/);
  await visit('past', 'Back', /3\sv\s3$/);
  await visit('past-edit', 'Edit');
};
