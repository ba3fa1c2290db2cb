import { openTestDiary, type TestDiary } from '../../test/testDiary';
import { deleteAllData } from './actions/deleteAllData';
import { updateSettings } from './actions/settings';
import { watchCloudBackup } from './watchCloudBackup';

let diary: TestDiary;
let setExcluded: jest.SpyInstance;

beforeEach(async () => {
  diary = await openTestDiary();
  setExcluded = jest.spyOn(
    diary.services.fileSystem,
    'setExcludedFromCloudBackup',
  );
});

function expectExcluded(isExcluded: boolean) {
  const { diaryDirectory } = diary.services.fileSystem;
  expect(setExcluded).toHaveBeenLastCalledWith(diaryDirectory, isExcluded);
}

it('excludes the diary on a first launch', () => {
  watchCloudBackup(diary);

  expectExcluded(true);
});

it('includes the diary when the user opts in', async () => {
  watchCloudBackup(diary);

  await updateSettings(diary, { isIncludedInCloudBackup: true });

  expectExcluded(false);
});

it('excludes the diary again after all data is deleted', async () => {
  await updateSettings(diary, { isIncludedInCloudBackup: true });
  watchCloudBackup(diary);

  await deleteAllData(diary);

  expectExcluded(true);
});
