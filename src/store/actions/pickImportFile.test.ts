import { stubPickedDocument } from '../../../test/stubPickedDocument';
import { openTestDiary } from '../../../test/testDiary';
import { MAX_IMPORT_BYTES } from '../../domain/importing/types';
import { pickImportFile } from './pickImportFile';

it('resolves to null when the user cancels', async () => {
  expect(await pickImportFile(await openTestDiary())).toBeNull();
});

it('refuses an oversized file without reading it', async () => {
  const diary = await openTestDiary();
  const content = new Uint8Array(MAX_IMPORT_BYTES + 1);
  await stubPickedDocument(diary, 'large.csv', content);
  const readBytes = jest.spyOn(diary.services.fileSystem, 'readBytes');

  const picked = await pickImportFile(diary);

  expect(picked?.parsed).toEqual({ ok: false, error: 'fileTooLarge' });
  expect(readBytes).not.toHaveBeenCalled();
});

it.each([
  ['a valid file', 'Name\nFig'],
  ['a refused file', '{'],
])('removes the copy of %s', async (_, content) => {
  const diary = await openTestDiary();
  const path = await stubPickedDocument(diary, 'places.csv', content);

  await pickImportFile(diary);

  expect(await diary.services.fileSystem.exists(path)).toBe(false);
});
