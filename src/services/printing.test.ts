import { Platform } from 'react-native';
import { phone } from '../../tests/fakes/phone';
import { printing } from '.';

test('a cancelled print is no error, and is reported where the phone tells of it', async () => {
  expect(await printing.print('<p>', 'sheet.pdf')).toBe(true);
  phone.printOutcome = 'cancelled';
  expect(await printing.print('<p>', 'sheet.pdf')).toBe(Platform.OS === 'android');
  phone.printOutcome = 'failed';
  await expect(printing.print('<p>', 'sheet.pdf')).rejects.toThrow();
});
