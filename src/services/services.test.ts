import { PixelRatio, Platform } from 'react-native';
import { CREST } from '../../tests/builders';
import { disk } from '../../tests/fakes/fileSystem';
import { phone } from '../../tests/fakes/phone';
import { fileName } from '../utils';
import { files, pickCrest, printing, snapshot } from '.';

test('a file with an awkward name can be shared twice, and is swept a day later', async () => {
  const name = fileName(['U14 [A]', 'Ó’Dea 2026/27'], 'json');
  await files.share({ name, type: 'application/json', content: 'é' });
  await files.share({ name, type: 'application/json', content: new Uint8Array([1]) });
  expect(phone.shared.map((file) => [file.name, [...file.bytes]])).toEqual([
    ['U14-A-ODea-2026-27.json', [0xc3, 0xa9]],
    ['U14-A-ODea-2026-27.json', [1]],
  ]);
  files.sweep();
  expect(disk.files.size).toBe(2);
  const tomorrow = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 25 * 3_600_000);
  files.sweep();
  tomorrow.mockRestore();
  expect(disk.files.size).toBe(0);
});

test("a picked file has its own size, and the picker's copy is deleted even if reading fails", async () => {
  expect(await files.pick(async () => 'read')).toBeNull();
  phone.nextFile = { name: 'panel.csv', bytes: Buffer.from('Tara') };
  expect(await files.pick(async (file) => [file.size, await file.text()])).toEqual([4, 'Tara']);
  await expect(files.pick(() => Promise.reject(new Error('unreadable')))).rejects.toThrow(
    'unreadable',
  );
  expect(disk.files.size).toBe(0);
});

test('cancelling a print is silent, and a failure is not', async () => {
  phone.printOutcome = 'cancelled';
  await expect(printing.print('<p>', 'sheet.pdf')).resolves.toBeUndefined();
  phone.printOutcome = 'failed';
  await expect(printing.print('<p>', 'sheet.pdf')).rejects.toThrow();
});

test.each([
  [
    { width: 3000, height: 1500 },
    { width: 320, height: 160 },
  ],
  [
    { width: 1000, height: 4000 },
    { width: 80, height: 320 },
  ],
  [
    { width: 64, height: 32 },
    { width: 64, height: 32 },
  ],
])('a crest of %j is kept in proportion as a PNG', async (photo, saved) => {
  phone.nextPhoto = photo;
  expect(await pickCrest()).toEqual({ uri: CREST });
  expect(phone.savedImages).toEqual([{ ...saved, format: 'png' }]);
});

test('a shared image is 1,080 pixels wide on either platform', async () => {
  await snapshot.take({ props: { collapsable: false } } as never, { width: 360, height: 600 });
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  expect(phone.captures).toEqual([{ width: 1080 / pixelsPerUnit, height: 1800 / pixelsPerUnit }]);
});
