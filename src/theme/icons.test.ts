import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { ICON_FONT, ICONS } from './icons';

test("each icon has the library's own code point", () => {
  const names = Object.keys(ICONS) as (keyof typeof ICONS)[];
  expect(ICONS).toEqual(
    Object.fromEntries(names.map((name) => [name, MaterialCommunityIcons.glyphMap[name]])),
  );
  expect(ICON_FONT).toBe(MaterialCommunityIcons.getFontFamily());
});
