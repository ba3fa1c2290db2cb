import fc from 'fast-check';
import { resolveMissingAreas } from '../../../src/store/actions/areas';
import { deleteAllData } from '../../../src/store/actions/deleteAllData';
import { createArchiveBytes, restoreArchive } from '../../backupDiary';
import { relaunchDiary } from '../../faultInjection';
import { TEST_NOW } from '../../nodeServices';
import { defineCommand } from './command';
import { cloneModel, createEmptyModel } from './model';

const DAY_MS = 24 * 60 * 60 * 1000;

const backUp = defineCommand({
  name: 'backUp',
  input: {},
  async run(model, system) {
    const bytes = await createArchiveBytes(system.diary);
    system.backup = { bytes, model: cloneModel(model) };
  },
});

const restore = defineCommand({
  name: 'restore',
  input: {},
  async run(model, { diary, backup }) {
    if (backup) {
      await restoreArchive(diary, backup.bytes);
      Object.assign(model, cloneModel(backup.model));
    }
  },
});

const deleteAll = defineCommand({
  name: 'deleteAllData',
  input: {},
  async run(model, { diary }) {
    expect(await deleteAllData(diary)).toEqual({ isComplete: true });
    Object.assign(model, createEmptyModel());
  },
});

const restart = defineCommand({
  name: 'restart',
  input: {},
  async run(_model, system) {
    system.diary = await relaunchDiary(system.diary);
  },
});

const changeConnectivity = defineCommand({
  name: 'changeConnectivity',
  input: { isOnline: fc.boolean() },
  async run(_model, { diary }, { isOnline }) {
    diary.store.setState({ isOnline });
    await resolveMissingAreas(diary);
  },
});

const setClock = defineCommand({
  name: 'setClock',
  input: { dayOffset: fc.integer({ min: -100, max: 100 }) },
  run(_model, { diary }, { dayOffset }) {
    const time = new Date(TEST_NOW.getTime() + dayOffset * DAY_MS);
    diary.services.clock.setTime(time);
    return Promise.resolve();
  },
});

export const DEVICE_COMMANDS = [
  backUp,
  backUp,
  restore,
  deleteAll,
  restart,
  changeConnectivity,
  setClock,
];
