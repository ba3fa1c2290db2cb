import fc from 'fast-check';
import { openProDiary } from '../backupDiary';
import type { TestSystem } from './model/command';
import { DEVICE_COMMANDS } from './model/deviceCommands';
import { IMPORT_COMMANDS } from './model/importCommands';
import { LIST_COMMANDS } from './model/listCommands';
import { createEmptyModel } from './model/model';
import { PLACE_COMMANDS } from './model/placeCommands';
import { VISIT_COMMANDS } from './model/visitCommands';

/** Set MODEL_SEED_COUNT for a longer search. */
const SEED_COUNT = Number(process.env.MODEL_SEED_COUNT ?? 2);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

const commandSequences = fc.commands(
  [
    ...PLACE_COMMANDS,
    ...VISIT_COMMANDS,
    ...LIST_COMMANDS,
    ...IMPORT_COMMANDS,
    ...DEVICE_COMMANDS,
  ],
  { maxCommands: 100, size: 'max' },
);

async function createSystem(): Promise<TestSystem> {
  let nameCount = 0;
  return {
    diary: await openProDiary(),
    backup: null,
    createName: () => `Zoë's 🍜 ${(nameCount += 1)}`,
  };
}

it.each(SEEDS)(
  'keeps every invariant through random actions with seed %i',
  async seed => {
    await fc.assert(
      fc.asyncProperty(commandSequences, async commands => {
        const real = await createSystem();
        const model = createEmptyModel();
        await fc
          .asyncModelRun(() => ({ model, real }), commands)
          .finally(real.diary.services.closeConnections);
      }),
      { seed, numRuns: 10, plugins: [fc.unbiased()] },
    );
  },
);
