import { PixelRatio, Platform } from 'react-native';
import { phone } from '../../tests/fakes/phone';
import { snapshot } from '.';

test('a shared image is 1,080 pixels wide on either platform', async () => {
  await snapshot.take({ props: { collapsable: false } } as never, { width: 360, height: 600 });
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  expect(phone.captures).toEqual([{ width: 1080 / pixelsPerUnit, height: 1800 / pixelsPerUnit }]);
});
