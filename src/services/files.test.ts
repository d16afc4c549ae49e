import { disk, leaveInCache } from '../../tests/fakes/fileSystem';
import { phone } from '../../tests/fakes/phone';
import { fileName } from '../utils';
import { files } from '.';

const HOUR = 3_600_000;

function sweepAfter(time: number) {
  const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + time);
  files.sweep();
  later.mockRestore();
}

const share = (name: string) => files.share({ name, type: 'text/plain', content: 'é' });

test('a file with an awkward name can be shared twice, and is swept a day later', async () => {
  const name = fileName(['U14 [A]', 'Ó’Dea 2026/27'], 'json');
  await share(name);
  await files.share({ name, type: 'application/json', content: new Uint8Array([1]) });
  expect(phone.shared.map((file) => [file.name, [...file.bytes]])).toEqual([
    ['U14-A-ODea-2026-27.json', [0xc3, 0xa9]],
    ['U14-A-ODea-2026-27.json', [1]],
  ]);
  sweepAfter(23 * HOUR);
  expect(disk.files.size).toBe(2);
  sweepAfter(25 * HOUR);
  expect(disk.files.size).toBe(0);
});

test('an export is swept though the clock has been put back', async () => {
  await share('backup.json');
  sweepAfter(-1000 * HOUR);
  expect(disk.files.size).toBe(0);
});

test("a sweep passes over what it cannot delete, and clears the pickers' folders", async () => {
  await share('stuck.json');
  const [stuck] = disk.files.keys();
  await share('other.json');
  for (const folder of ['exports', 'DocumentPicker', 'ImagePicker', 'ImageManipulator'])
    leaveInCache(folder, 'bin', Buffer.from('left'));
  disk.refusesToDelete = (uri) => stuck!.startsWith(uri);
  sweepAfter(25 * HOUR);
  expect([...disk.files.keys()]).toEqual([stuck]);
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

test('a picked file is read though its copy cannot be deleted', async () => {
  phone.nextFile = { name: 'panel.csv', bytes: Buffer.from('Tara') };
  disk.refusesToDelete = () => true;
  expect(await files.pick((file) => file.text())).toBe('Tara');
});
