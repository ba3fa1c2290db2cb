import {
  act,
  fireEvent,
  renderHook,
  screen,
} from '@testing-library/react-native';
import { OverlayWrapper } from '../../test/OverlayWrapper';
import type { Dialogs } from '../components/overlays/DialogProvider';
import { useDialogs } from './useDialogs';

const DELETE_QUESTION = { title: 'Delete this list?', confirmLabel: 'Delete' };

const NAME_PROMPT = {
  title: 'New list',
  label: 'Name',
  validate: (name: string) => (name === '' ? 'Enter a name.' : null),
};

function openDialog<Answer>(open: (dialogs: Dialogs) => Promise<Answer>) {
  const { result } = renderHook(useDialogs, { wrapper: OverlayWrapper });
  return new Promise<Answer>(resolve => {
    act(() => resolve(open(result.current)));
  });
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

it.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves a confirmation after %s', async (label, expected) => {
  const answer = openDialog(dialogs => dialogs.confirm(DELETE_QUESTION));

  pressButton(label);

  await expect(answer).resolves.toBe(expected);
  expect(screen.queryByText(DELETE_QUESTION.title)).toBeNull();
});

it('resolves to the value of the chosen button', async () => {
  const answer = openDialog(dialogs =>
    dialogs.choose({
      title: 'Already saved',
      choices: [
        { value: 'merge', label: 'Merge' },
        { value: 'keepBoth', label: 'Keep both' },
      ],
    }),
  );

  pressButton('Keep both');

  await expect(answer).resolves.toBe('keepBoth');
});

it('shows a second dialog only after the first is answered', () => {
  void openDialog(dialogs =>
    Promise.all([
      dialogs.showNotice({ title: 'First' }),
      dialogs.showNotice({ title: 'Second' }),
    ]),
  );
  expect(screen.queryByText('Second')).toBeNull();

  pressButton('OK');

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

it('keeps a prompt open while its text is refused', () => {
  void openDialog(dialogs => dialogs.promptText(NAME_PROMPT));

  fireEvent.changeText(screen.getByLabelText('Name'), '   ');
  pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
});

it('resolves a prompt to its trimmed text', async () => {
  const answer = openDialog(dialogs => dialogs.promptText(NAME_PROMPT));

  fireEvent.changeText(screen.getByLabelText('Name'), ' Date nights ');
  pressButton('Save');

  await expect(answer).resolves.toBe('Date nights');
});
