import fs from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { requireValue } from '../../../dev/requireValue';
import {
  createArchiveBytes,
  ignoreProgress,
  listCachedFiles,
  openFullDiary,
  openProDiary,
  restoreArchive,
} from '../../../test/backupDiary';
import { readSnapshot } from '../../../test/diarySnapshot';
import { expectAtomicAction, FAULT_MODES } from '../../../test/faultInjection';
import { TEST_NOW } from '../../../test/nodeServices';
import { listMediaFileNames } from '../../../test/seed';
import { openTestDiary, type TestDiary } from '../../../test/testDiary';
import { DUMP_FILE_NAME } from '../../domain/backup/dump';
import { getMediaPath } from '../../storage/mediaFiles';
import { getDiaryCounts } from '../queries/counts';
import { getAllPlaces } from '../selectors';
import { createBackup, deliverBackup } from './backup';
import { deletePlace } from './places';

let diary: TestDiary;

beforeEach(async () => {
  diary = await openFullDiary();
});

async function createValidBackup() {
  return requireValue(await createBackup(diary, ignoreProgress));
}

function getPlaceId(name: string): string {
  const places = getAllPlaces(diary.store.getState());
  return places.find(place => place.name === name)?.id ?? '';
}

async function removeMediaFilesMatching(pattern: RegExp) {
  for (const name of await listMediaFileNames(diary)) {
    if (pattern.test(name)) {
      fs.rmSync(getMediaPath(diary.services.fileSystem, name));
    }
  }
}

async function restoreOnNewPhone(bytes: Uint8Array) {
  const target = await openProDiary();
  await restoreArchive(target, bytes);
  return target;
}

describe('createBackup', () => {
  it('rejects without Pro', async () => {
    await expect(
      createBackup(await openTestDiary(), ignoreProgress),
    ).rejects.toThrow('requires Pro');
  });

  it('archives the dump and every media file', async () => {
    const entries = unzipSync(await createArchiveBytes(diary));

    expect(Object.keys(entries).sort()).toEqual(
      [...(await listMediaFileNames(diary)), DUMP_FILE_NAME].sort(),
    );
  });

  it('leaves out the entitlement and the device’s settings', async () => {
    const entries = unzipSync(await createArchiveBytes(diary));

    expect(strFromU8(entries[DUMP_FILE_NAME] ?? new Uint8Array())).toMatch(
      /^(?!.*(entitlement|isPro|"icon"|Onboarding|CloudBackup)).*"places"/,
    );
  });

  it('reads no file into memory', async () => {
    const { fileSystem } = diary.services;
    const readText = jest.spyOn(fileSystem, 'readText');
    const readBytes = jest.spyOn(fileSystem, 'readBytes');

    await createValidBackup();

    expect([...readText.mock.calls, ...readBytes.mock.calls]).toEqual([]);
  });

  it('reports progress up to 1', async () => {
    const onProgress = jest.fn();

    await createBackup(diary, onProgress);

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  it('refuses when there is too little free space', async () => {
    jest
      .spyOn(diary.services.fileSystem, 'getFreeByteCount')
      .mockResolvedValue(1000);

    expect(await createBackup(diary, ignoreProgress)).toEqual({
      ok: false,
      error: 'notEnoughSpace',
    });
  });

  it('leaves no file behind when zipping fails', async () => {
    jest
      .spyOn(diary.services.zipArchive, 'create')
      .mockRejectedValue(new Error('ENOSPC'));

    await expect(createValidBackup()).rejects.toThrow('ENOSPC');
    expect(listCachedFiles(diary)).toEqual([]);
  });

  it('is complete when a place is deleted while it runs', async () => {
    const { files } = await readSnapshot(diary);
    let deletion: Promise<void> | undefined;

    const result = await createBackup(diary, () => {
      deletion ??= deletePlace(diary, getPlaceId('Fig & Tinder'));
    });
    await deletion;

    const bytes = fs.readFileSync(requireValue(result).file.path);
    const restored = await readSnapshot(await restoreOnNewPhone(bytes));
    expect(restored.files).toEqual(files);
  });

  it('backs up an empty diary', async () => {
    await restoreArchive(diary, await createArchiveBytes(await openProDiary()));

    expect(getAllPlaces(diary.store.getState())).toEqual([]);
  });
});

describe('a diary with missing media files', () => {
  it('reports what the backup leaves out', async () => {
    await removeMediaFilesMatching(/\.mov$|-avatar/);

    expect((await createValidBackup()).omittedMedia).toEqual([
      { kind: 'video', placeId: getPlaceId('Fig & Tinder') },
      { kind: 'avatar', placeId: getPlaceId('Кафе Ёлка') },
    ]);
  });

  it('yields a backup that restores everything else', async () => {
    await removeMediaFilesMatching(/\.mov$|-avatar/);

    const target = await restoreOnNewPhone(await createArchiveBytes(diary));

    expect(await getDiaryCounts(target)).toMatchObject({
      places: 3,
      visits: 2,
      media: 1,
    });
  });

  it('keeps an item that has lost only its thumbnail', async () => {
    await removeMediaFilesMatching(/-thumbnail/);

    const target = await restoreOnNewPhone(await createArchiveBytes(diary));

    expect(await getDiaryCounts(target)).toMatchObject({ media: 2 });
  });
});

describe.each(['shareSheet', 'files'] as const)(
  'deliverBackup to %s',
  destination => {
    function getLastBackupAt() {
      return diary.store.getState().settings.lastBackupAt;
    }

    it('sets lastBackupAt', async () => {
      await deliverBackup(diary, await createValidBackup(), destination);

      expect(getLastBackupAt()).toBe(TEST_NOW.toISOString());
    });

    it('leaves lastBackupAt when the user cancels', async () => {
      const { shareSheet, documentPicker } = diary.services;
      jest.spyOn(shareSheet, 'shareFiles').mockResolvedValue(false);
      jest.spyOn(documentPicker, 'saveDocument').mockResolvedValue(false);

      await deliverBackup(diary, await createValidBackup(), destination);

      expect(getLastBackupAt()).toBeNull();
    });
  },
);

it('keeps a shared archive for the receiving app', async () => {
  await deliverBackup(diary, await createValidBackup(), 'shareSheet');

  expect(listCachedFiles(diary)).toEqual([
    expect.stringMatching(/^platemark-backup-[\d-]+\.zip$/),
  ]);
});

it('removes a saved archive', async () => {
  await deliverBackup(diary, await createValidBackup(), 'files');

  expect(listCachedFiles(diary)).toEqual([]);
});

it.each(FAULT_MODES)(
  'leaves the diary unchanged after the fault "%s" in each write of a backup',
  async mode => {
    const writes = await expectAtomicAction(
      mode,
      diary,
      copy => () => createBackup(copy, ignoreProgress),
    );

    expect(writes).toContainEqual(expect.stringMatching(/^create /));
  },
);
