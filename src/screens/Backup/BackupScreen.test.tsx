import fs from 'node:fs';
import { act, screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/advanceTime';
import {
  createPickedDocument,
  listCachedFiles,
  openFullDiary,
  openProDiary,
  VERSION_1_ARCHIVE_PATH,
} from '../../../test/backupDiary';
import { pressButton } from '../../../test/renderApp';
import { renderNavigator } from '../../../test/renderNavigator';
import { getRankedNames, seedRankedPlace } from '../../../test/seed';
import {
  openTestDiary,
  setWritesFailing,
  type TestDiary,
} from '../../../test/testDiary';
import { getMediaDirectory } from '../../storage/mediaFiles';

const ARCHIVE = fs.readFileSync(VERSION_1_ARCHIVE_PATH);

async function renderBackupScreen(diary: TestDiary) {
  const { user, navigation } = await renderNavigator(diary);
  act(() => navigation.navigate('Backup'));
  await advanceTime(0);
  return { user, navigation };
}

/** Picks `bytes` on a phone whose diary has one place. */
async function chooseBackupFile(bytes: Uint8Array, emptyDiary?: TestDiary) {
  const diary = emptyDiary ?? (await openProDiary());
  await seedRankedPlace(diary, 'Osteria');
  jest
    .spyOn(diary.services.documentPicker, 'pickDocument')
    .mockResolvedValue(createPickedDocument(diary, bytes));
  const { user } = await renderBackupScreen(diary);
  await pressButton(user, /^Choose a backup file/);
  return { diary, user };
}

it.each([
  [/^Back up now/, 'backup'],
  [/^Choose a backup file/, 'backup'],
  [/^Export places/, 'export'],
])('opens the paywall from %s without Pro', async (name, feature) => {
  const { user, navigation } = await renderBackupScreen(await openTestDiary());

  await pressButton(user, name);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Paywall',
    params: { feature },
  });
});

it('says what a backup left out', async () => {
  const diary = await openFullDiary();
  fs.rmSync(getMediaDirectory(diary.services.fileSystem), { recursive: true });
  const { user } = await renderBackupScreen(diary);

  await pressButton(user, 'Back up now');

  expect(
    await screen.findByText('Left out: 1 photo, 1 video, 1 avatar'),
  ).toBeOnTheScreen();
});

it('offers the backup again after a cancelled share', async () => {
  const diary = await openFullDiary();
  jest.spyOn(diary.services.shareSheet, 'shareFiles').mockResolvedValue(false);
  const { user } = await renderBackupScreen(diary);
  await pressButton(user, 'Back up now');

  await pressButton(user, 'Share');

  expect(screen.getByText('Your backup is ready')).toBeOnTheScreen();
});

it('saves a spreadsheet to Files', async () => {
  const diary = await openFullDiary();
  const saveDocument = jest.spyOn(
    diary.services.documentPicker,
    'saveDocument',
  );
  const { user } = await renderBackupScreen(diary);

  await pressButton(user, /^Export visits/);
  await pressButton(user, 'Save to Files');

  expect(saveDocument).toHaveBeenCalledWith(
    expect.stringMatching(/platemark-visits-.+\.csv$/),
    'text/csv',
  );
});

it('names the cause when a backup is refused', async () => {
  await chooseBackupFile(ARCHIVE.subarray(0, 100));

  expect(await screen.findByText('This file is incomplete')).toBeOnTheScreen();
});

it('changes nothing when the restore is cancelled', async () => {
  const { diary, user } = await chooseBackupFile(ARCHIVE);

  await pressButton(user, 'Cancel');

  expect(getRankedNames(diary)).toEqual(['Osteria']);
  expect(listCachedFiles(diary)).toEqual([]);
});

it('shows a message when the restore fails', async () => {
  const { diary, user } = await chooseBackupFile(ARCHIVE);
  await screen.findByText('Replace your diary?');
  await setWritesFailing(diary, true);

  await pressButton(user, 'Replace diary');

  expect(
    await screen.findByText('Couldn’t restore this backup'),
  ).toBeOnTheScreen();
});

describe('Cancel', () => {
  /** Suspends the next call of `target[name]`. Returns a function that resumes it. */
  function suspendNextCall<Name extends string>(
    target: Record<Name, (...parameters: never[]) => Promise<unknown>>,
    name: Name,
  ) {
    const original = target[name];
    let resume: () => void;
    const resumed = new Promise<void>(resolve => (resume = resolve));
    target[name] = (...parameters) => {
      target[name] = original;
      return resumed.then(() => original(...parameters));
    };
    return () => {
      resume();
      return advanceTime(0);
    };
  }

  async function startAndCancelBackup() {
    const diary = await openFullDiary();
    const { user } = await renderBackupScreen(diary);
    const resume = suspendNextCall(diary.services.zipArchive, 'create');
    await pressButton(user, 'Back up now');
    await pressButton(user, 'Cancel');
    await resume();
    return user;
  }

  it('stops a running backup', async () => {
    await startAndCancelBackup();

    expect(screen.getByText('Backup cancelled')).toBeOnTheScreen();
    expect(screen.queryByText('Your backup is ready')).toBeNull();
  });

  it('does not affect the next backup', async () => {
    const user = await startAndCancelBackup();

    await pressButton(user, 'Back up now');

    expect(await screen.findByText('Your backup is ready')).toBeOnTheScreen();
  });

  it('hides its message when the next backup starts', async () => {
    const user = await startAndCancelBackup();

    await pressButton(user, 'Back up now');

    expect(screen.queryByText('Backup cancelled')).toBeNull();
  });

  it('stops the check of a backup file, without an error', async () => {
    const diary = await openProDiary();
    const resume = suspendNextCall(diary.services.zipArchive, 'extract');
    const { user } = await chooseBackupFile(ARCHIVE, diary);

    await pressButton(user, 'Cancel');
    await resume();

    expect(screen.getByText(/^Restore cancelled/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(OK|Replace)/ })).toBeNull();
  });

  it('stops a running restore', async () => {
    const { diary, user } = await chooseBackupFile(ARCHIVE);
    const resume = suspendNextCall(diary.services.fileSystem, 'moveFile');
    await pressButton(user, 'Replace diary');

    await pressButton(user, 'Cancel');
    await resume();

    expect(screen.getByText(/^Restore cancelled/)).toBeOnTheScreen();
    expect(getRankedNames(diary)).toEqual(['Osteria']);
  });

  it('is disabled once the restore can no longer be rolled back', async () => {
    const { diary, user } = await chooseBackupFile(ARCHIVE);
    await screen.findByText('Replace your diary?');
    suspendNextCall(diary.services.fileSystem, 'remove');

    await pressButton(user, 'Replace diary');

    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  });
});
