import { act, renderHook, screen } from '@testing-library/react-native';
import { advanceTime } from '../../test/advanceTime';
import { OverlayWrapper } from '../../test/OverlayWrapper';
import { useSubmit } from './useSubmit';

const SAVE_DURATION_MS = 100;
const FAILURE_MESSAGE = 'Couldn’t save. Nothing was changed.';

const saveSlowly = () =>
  new Promise(resolve => setTimeout(resolve, SAVE_DURATION_MS));
const failToSave = () => Promise.reject(new Error('The disk is full.'));

function renderSubmit(action: () => Promise<unknown>) {
  return renderHook(() => useSubmit(action), { wrapper: OverlayWrapper })
    .result;
}

it('runs the action once for a double tap', async () => {
  const action = jest.fn(saveSlowly);
  const result = renderSubmit(action);

  act(() => {
    result.current.submit();
    result.current.submit();
  });
  await advanceTime(SAVE_DURATION_MS);

  expect(action).toHaveBeenCalledTimes(1);
});

it('is busy until the action settles', async () => {
  const result = renderSubmit(saveSlowly);

  act(() => result.current.submit());
  expect(result.current.isBusy).toBe(true);

  await advanceTime(SAVE_DURATION_MS);
  expect(result.current.isBusy).toBe(false);
});

it('shows a rejection in a toast that times out', async () => {
  const result = renderSubmit(failToSave);

  act(() => result.current.submit());
  expect(await screen.findByRole('alert')).toHaveTextContent(FAILURE_MESSAGE);

  await advanceTime(6000);
  expect(screen.queryByRole('alert')).toBeNull();
});

it('runs the action again after a rejection', async () => {
  const action = jest.fn(failToSave);
  const result = renderSubmit(action);
  act(() => result.current.submit());
  await advanceTime(0);

  act(() => result.current.submit());
  await advanceTime(0);

  expect(action).toHaveBeenCalledTimes(2);
});

it('hides the failure toast when a retry succeeds', async () => {
  const action = jest.fn(saveSlowly).mockImplementationOnce(failToSave);
  const result = renderSubmit(action);
  act(() => result.current.submit());
  await screen.findByRole('alert');

  act(() => result.current.submit());
  await advanceTime(SAVE_DURATION_MS);

  expect(screen.queryByRole('alert')).toBeNull();
});
