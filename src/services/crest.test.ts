import { CREST } from '../../tests/builders';
import { disk } from '../../tests/fakes/fileSystem';
import { phone } from '../../tests/fakes/phone';
import { pickCrest } from '.';

afterEach(() => expect(phone.unreleased.size).toBe(0));

test.each([
  [3000, 1500, 320, 160],
  [1000, 4000, 80, 320],
  [64, 32, 64, 32],
])('a crest of %d × %d is decoded once and kept as a PNG of %d × %d', async (...sizes) => {
  phone.nextPhoto = { width: sizes[0], height: sizes[1] };
  expect(await pickCrest()).toEqual({ uri: CREST });
  expect(phone.savedImages).toEqual([{ width: sizes[2], height: sizes[3], format: 'png' }]);
  expect(phone.decodes).toBe(1);
  expect(disk.files.size).toBe(0);
});

test('a damaged picture gives a plain cause, and its copy is deleted', async () => {
  phone.nextPhoto = 'damaged';
  await expect(pickCrest()).rejects.toThrow(/^It may be damaged, or not a picture\./);
  expect(disk.files.size).toBe(0);
});

test('a crest is kept though the picked copy cannot be deleted', async () => {
  phone.nextPhoto = { width: 64, height: 32 };
  disk.refusesToDelete = () => true;
  expect(await pickCrest()).toEqual({ uri: CREST });
});
