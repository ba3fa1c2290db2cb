import { createList } from '../src/store/actions/lists';
import { expectAtomicAction, FAULT_MODES } from './faultInjection';
import { openTestDiary } from './testDiary';

describe.each(FAULT_MODES)('expectAtomicAction with the fault "%s"', mode => {
  it('fails each write of an action of one transaction', async () => {
    const writes = await expectAtomicAction(
      mode,
      await openTestDiary(),
      diary => () => createList(diary, 'Brunch'),
    );

    expect(writes).toEqual([
      'execute BEGIN',
      expect.stringContaining('INSERT INTO lists'),
      'execute COMMIT',
    ]);
  });

  it('rejects an action of two transactions', async () => {
    await expect(
      expectAtomicAction(mode, await openTestDiary(), diary => async () => {
        await createList(diary, 'Brunch');
        await createList(diary, 'Date night');
      }),
    ).rejects.toThrow('Brunch');
  });
});
