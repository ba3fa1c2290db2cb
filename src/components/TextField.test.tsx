import { render, screen } from '@testing-library/react-native';
import '../i18n/i18n';
import { TextField } from './TextField';

it('hides the counter while the text is far below the limit', () => {
  render(<TextField label="Name" value="Fig" characterLimit={10} />);

  expect(screen.queryByText(/\/ 10/)).toBeNull();
});

it('counts an emoji as one character', () => {
  render(<TextField label="Name" value="🍜🍜🍜🍜" characterLimit={5} />);

  expect(screen.getByText('4 / 5')).toBeOnTheScreen();
});

it('shows the error as an alert', () => {
  render(<TextField label="Name" value="" error="Enter a name" />);
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
});
