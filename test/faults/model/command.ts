import fc from 'fast-check';
import { getAllPlaces } from '../../../src/store/selectors';
import type { TestDiary } from '../../testDiary';
import { expectInvariants } from './invariants';
import type { DiaryModel } from './model';

export interface TestSystem {
  diary: TestDiary;
  /** The latest backup, with the model of the diary that it holds. */
  backup: { bytes: Uint8Array; model: DiaryModel } | null;
  /** Returns a name that is unique within the run. */
  createName: () => string;
}

export type DiaryCommand = fc.AsyncCommand<DiaryModel, TestSystem>;

interface CommandDefinition<Input> {
  name: string;
  input: { [Key in keyof Input]: fc.Arbitrary<Input[Key]> };
  isApplicable?: (model: DiaryModel) => boolean;
  /** Runs the real action and makes the same change to `model`. */
  run: (model: DiaryModel, system: TestSystem, input: Input) => Promise<void>;
}

export const anyIndex = fc.nat(30);

export const hasPlaces = (model: DiaryModel) => model.places.size > 0;

/** Generates a command that checks every invariant after it has run. */
export function defineCommand<Input>({
  name,
  input,
  isApplicable = () => true,
  run,
}: CommandDefinition<Input>): fc.Arbitrary<DiaryCommand> {
  return fc.record<Input>(input).map(values => ({
    check: isApplicable,
    async run(model, system) {
      await run(model, system, values);
      await expectInvariants(system.diary, model);
    },
    toString: () => `${name} ${JSON.stringify(values)}`,
  }));
}

export function findPlaceId({ store }: TestDiary, name: string): string {
  const place = getAllPlaces(store.getState()).find(
    saved => saved.name === name,
  );
  if (!place) {
    throw new Error(`No place has the name "${name}".`);
  }
  return place.id;
}
