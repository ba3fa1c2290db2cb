import { requireValue } from '../../../dev/requireValue';
import {
  createArchiveBytes,
  createPickedDocument,
  ignoreProgress,
  listCachedFiles,
  openFullDiary,
} from '../../../test/backupDiary';
import { readSnapshot } from '../../../test/diarySnapshot';
import { interceptWrites } from '../../../test/faultInjection';
import { getRankedNames, seedRankedPlace } from '../../../test/seed';
import type { TestDiary } from '../../../test/testDiary';
import type { ProgressListener } from '../../services/files';
import { createBackup } from './backup';
import { restoreBackup, stageBackup } from './restore';

type Task = (
  onProgress: ProgressListener,
  signal: AbortSignal,
) => Promise<unknown>;

let diary: TestDiary;
let archive: Uint8Array;
let controller: AbortController;

beforeEach(async () => {
  archive = await createArchiveBytes(await openFullDiary());
  diary = await openFullDiary();
  await seedRankedPlace(diary, 'Newer');
  controller = new AbortController();
});

async function prepareRestore(): Promise<Task> {
  const document = createPickedDocument(diary, archive);
  const backup = requireValue(
    await stageBackup(diary, document, ignoreProgress),
  );
  return (onProgress, signal) =>
    restoreBackup(diary, backup, onProgress, signal);
}

describe.each<[string, () => Task | Promise<Task>]>([
  [
    'createBackup',
    () => (onProgress, signal) => createBackup(diary, onProgress, signal),
  ],
  [
    'stageBackup',
    () => (onProgress, signal) =>
      stageBackup(
        diary,
        createPickedDocument(diary, archive),
        onProgress,
        signal,
      ),
  ],
  ['restoreBackup', prepareRestore],
])('%s, aborted after its first file', (_name, prepareTask) => {
  const onProgress = jest.fn(() => controller.abort());

  async function runTask() {
    onProgress.mockClear();
    const task = await prepareTask();
    const [result] = await Promise.allSettled([
      task(onProgress, controller.signal),
    ]);
    return result;
  }

  it('rejects', async () => {
    expect((await runTask()).status).toBe('rejected');
  });

  it('processes no further file', async () => {
    await runTask();

    expect(onProgress).toHaveBeenCalledTimes(1);
  });

  it('leaves the diary as it was, and no temporary file', async () => {
    const expected = await readSnapshot(diary);

    await runTask();

    expect(await readSnapshot(diary)).toEqual(expected);
    expect(listCachedFiles(diary)).toEqual([]);
  });
});

it('discards an archive that was finished despite the abort', async () => {
  const onProgress = (fraction: number) => fraction === 1 && controller.abort();

  await Promise.allSettled([
    createBackup(diary, onProgress, controller.signal),
  ]);

  expect(listCachedFiles(diary)).toEqual([]);
});

it('rolls back a restore that is aborted while it writes rows', async () => {
  const expected = await readSnapshot(diary);
  const task = await prepareRestore();
  const { writes } = await interceptWrites(diary.services, index => {
    if (writes[index]?.startsWith('execute INSERT INTO visits')) {
      controller.abort();
    }
    return false;
  });

  await Promise.allSettled([task(ignoreProgress, controller.signal)]);

  expect(await readSnapshot(diary)).toEqual(expected);
});

it('completes a restore that is aborted after it has reported 1', async () => {
  const task = await prepareRestore();

  await task(
    fraction => fraction === 1 && controller.abort(),
    controller.signal,
  );

  expect(getRankedNames(diary)).toEqual(['Кафе Ёлка', 'Fig & Tinder']);
});
