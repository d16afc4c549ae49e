import { landsOnReplacement, type Press } from './doubleTap';

const first: Press = {
  time: 1000,
  x: 100,
  y: 44,
  control: {},
  meaning: 'Remove Kicking',
  bounds: { left: 0, top: 0, right: 300, bottom: 48 },
};

test.each([
  ['another control in the same place', { control: {} }, true],
  ['the same control, now for something else', { meaning: 'Remove Tackling' }, true],
  ['the same control again, as on a stepper', {}, false],
  ['the row below, however close', { control: {}, y: 50 }, false],
  ['a control well along from the first tap', { control: {}, x: 200 }, false],
  ['another control in the same place, after a pause', { control: {}, time: 1400 }, false],
])('a second tap on %s', (_, second, isStray) => {
  expect(landsOnReplacement(first, { ...first, time: 1180, ...second })).toBe(isStray);
});
