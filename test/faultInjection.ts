import fs from 'node:fs';
import path from 'node:path';
import { removeUnreferencedMedia } from '../src/store/actions/media';
import { maskNewIds, readSnapshot } from './diarySnapshot';
import type { NodeServices } from './nodeServices';
import {
  createTestServices,
  loadStoredData,
  openTestDiary,
  type TestDiary,
} from './testDiary';

/**
 * `error` fails one write. `diskFull` also ends the open transaction, as SQLite's early rollback does.
 * `crash` fails that write and every later one, ROLLBACK and clean-up included.
 */
export const FAULT_MODES = ['error', 'diskFull', 'crash'] as const;

type FaultMode = (typeof FAULT_MODES)[number];

/** Does the set-up that must not fail, such as staging a photo, and returns the action. */
export type PrepareAction = (diary: TestDiary) => Action | Promise<Action>;

/** Must reject when it reports a failure to the user. */
type Action = () => Promise<unknown>;

type AsyncMethod = (...parameters: never[]) => Promise<unknown>;

const READ_STATEMENT = /^\s*SELECT\b/i;

const FILE_WRITES = [
  'makeDirectory',
  'writeText',
  'copyFile',
  'moveFile',
  'remove',
  'removeStrayFiles',
] as const;

/**
 * Intercepts the database, file and zip writes of `services` until `stop` is called.
 * A write rejects, without effect, if `shouldFail` is true for its index.
 */
export async function interceptWrites(
  services: NodeServices,
  shouldFail: (writeIndex: number) => boolean,
) {
  const writes: string[] = [];
  const cleanups: (() => void)[] = [];

  function interceptMethod<Name extends string>(
    target: Record<Name, AsyncMethod>,
    name: Name,
    isWrite: (argument: string) => boolean = () => true,
  ) {
    const original = target[name];
    target[name] = (...parameters) => {
      const argument = parameters.slice(0, 1).join();
      if (isWrite(argument)) {
        const write = `${name} ${argument.slice(0, 120)}`;
        writes.push(write);
        if (shouldFail(writes.length - 1)) {
          return Promise.reject(new Error(`Injected fault in ${write}.`));
        }
      }
      return original(...parameters);
    };
    cleanups.push(() => (target[name] = original));
  }

  const connection = await services.databases.openDiary();
  interceptMethod(connection, 'execute', sql => !READ_STATEMENT.test(sql));
  FILE_WRITES.forEach(name => interceptMethod(services.fileSystem, name));
  interceptMethod(services.zipArchive, 'create');
  interceptMethod(services.zipArchive, 'extract');
  return { writes, stop: () => cleanups.forEach(cleanUp => cleanUp()) };
}

/** Opens a copy of the files of `diary`, its cache and inbox included, under a new root directory. */
export function cloneDiary(diary: TestDiary): Promise<TestDiary> {
  const services = createTestServices();
  fs.cpSync(
    path.dirname(diary.services.fileSystem.diaryDirectory),
    path.dirname(services.fileSystem.diaryDirectory),
    { recursive: true },
  );
  return openTestDiary(services);
}

/** Closes the database, which rolls back an open transaction, and launches again. */
export async function relaunchDiary({
  services,
}: TestDiary): Promise<TestDiary> {
  services.closeConnections();
  const diary = await openTestDiary(services);
  await removeUnreferencedMedia(diary);
  return diary;
}

interface Fault {
  mode: FaultMode;
  writeIndex: number;
}

async function injectFault(services: NodeServices, fault: Fault | null) {
  const connection = await services.databases.openDiary();
  const executeDirectly = connection.execute.bind(connection);
  return interceptWrites(services, writeIndex => {
    if (!fault || writeIndex < fault.writeIndex) {
      return false;
    }
    const isFaultyWrite = writeIndex === fault.writeIndex;
    if (isFaultyWrite && fault.mode === 'diskFull') {
      // The test connection runs it at once. It rejects if no transaction is open.
      void Promise.allSettled([executeDirectly('ROLLBACK')]);
    }
    return isFaultyWrite || fault.mode === 'crash';
  });
}

async function runTrial(
  template: TestDiary,
  prepareAction: PrepareAction,
  fault: Fault | null,
) {
  const diary = await cloneDiary(template);
  const action = await prepareAction(diary);
  const before = await readSnapshot(diary);
  const { writes, stop } = await injectFault(diary.services, fault);
  const [result] = await Promise.allSettled([action()]);
  stop();
  const relaunched = await relaunchDiary(diary);
  const after = maskNewIds(await readSnapshot(relaunched), before);
  const storedData = await loadStoredData(relaunched);
  relaunched.services.closeConnections();
  const state = diary.store.getState();
  return { writes, result, before, after, state, storedData };
}

/**
 * Runs an action once per write that it makes, each time on a copy of `template` with that write failing.
 * Asserts that the next launch finds the diary as before the action if it rejected, and as after it otherwise.
 * `prepareAction` must not write rows; seed them into `template`. Resolves to the writes that were failed.
 */
export async function expectAtomicAction(
  mode: FaultMode,
  template: TestDiary,
  prepareAction: PrepareAction,
): Promise<string[]> {
  const reference = await runTrial(template, prepareAction, null);
  if (reference.result.status === 'rejected') {
    throw new Error(
      `The action rejected without a fault: ${String(reference.result.reason)}`,
    );
  }
  expect(reference.writes).not.toEqual([]);

  for (const [writeIndex, write] of reference.writes.entries()) {
    const trial = await runTrial(template, prepareAction, { mode, writeIndex });
    const expected =
      trial.result.status === 'rejected' ? trial.before : reference.after;
    // `write` names the fault in the message of a failed assertion.
    expect({ write, ...trial.after }).toEqual({ write, ...expected });
    expect({ write, ...trial.state }).toMatchObject({
      write,
      ...trial.storedData,
    });
  }
  return reference.writes;
}
