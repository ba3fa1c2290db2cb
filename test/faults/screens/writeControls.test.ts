import { act, fireEvent, screen } from '@testing-library/react-native';
import type { SqlConnection } from '../../../src/services/database';
import { setWritesFailing } from '../../testDiary';
import { advanceTime, renderLinkedDiary } from './appDriver';
import { WRITE_CONTROLS, type WriteControl } from './writeControls';

const SAVE_FAILED_MESSAGE = 'Couldn’t save. Nothing was changed.';

/** Covers the pause with which Ranking and Pin show an answer. */
const SETTLE_DURATION_MS = 600;

async function openControl({ open, label, role }: WriteControl) {
  const app = await renderLinkedDiary();
  await open(app);
  const control = await screen.findByRole(role ?? 'button', { name: label });
  return { ...app, control };
}

/** Leaves out the transactions in which the Map saves its camera. */
function countTransactions(calls: Parameters<SqlConnection['execute']>[]) {
  return calls.filter(([sql], index) => {
    const [, nextParameters] = calls[index + 1] ?? [];
    return sql === 'BEGIN' && !nextParameters?.includes('mapCamera');
  }).length;
}

it.each(WRITE_CONTROLS.filter(({ failureMessage }) => failureMessage !== null))(
  '$name shows a message when the write fails',
  async writeControl => {
    const { diary, user, control } = await openControl(writeControl);
    await setWritesFailing(diary, true);

    await user.press(control);

    expect(
      await screen.findByText(
        writeControl.failureMessage ?? SAVE_FAILED_MESSAGE,
      ),
    ).toBeOnTheScreen();
  },
);

it.each(WRITE_CONTROLS)(
  '$name ignores a tap during the write and one just after it',
  async writeControl => {
    const { diary, control } = await openControl(writeControl);
    const connection = await diary.services.databases.openDiary();
    const execute = jest.spyOn(connection, 'execute');

    // React renders nothing within one `act`, so the last tap finds the write finished and the screen unchanged.
    await act(async () => {
      fireEvent.press(control);
      fireEvent.press(control);
      await jest.advanceTimersByTimeAsync(0);
      fireEvent.press(control);
      await jest.advanceTimersByTimeAsync(0);
    });
    await advanceTime(SETTLE_DURATION_MS);

    expect(countTransactions(execute.mock.calls)).toBe(1);
  },
);
