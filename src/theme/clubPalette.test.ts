import * as fc from 'fast-check';
import { contrast } from '../utils';
import { clubPalette, SWATCHES } from './clubPalette';
import { palette, TONES } from './tokens';

test('text reads at 4.5:1 in any club colours', () => {
  const anyHex = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
  const colour = fc.oneof(anyHex, fc.constantFrom(...Object.values(SWATCHES)));
  fc.assert(
    fc.property(colour, colour, (primaryColour, secondaryColour) => {
      const { primary, onPrimary, secondary, onSecondary, fill, onFill, accent } = clubPalette({
        primaryColour,
        secondaryColour,
      });
      const ratios = [
        contrast(primary, onPrimary),
        contrast(secondary, onSecondary),
        contrast(fill, onFill),
        contrast(accent, palette.page),
      ];
      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    }),
    { numRuns: 500 },
  );
});

test.each(Object.entries(TONES))('the %s tone reads at 4.5:1', (_, { ink, wash }) => {
  expect(contrast(ink, wash)).toBeGreaterThanOrEqual(4.5);
});
