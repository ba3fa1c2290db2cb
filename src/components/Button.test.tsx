import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';

it.each([
  ['idle', {}, 1],
  ['busy', { isBusy: true }, 0],
  ['disabled', { isDisabled: true }, 0],
])('handles a press while %s', (_state, props, expectedCallCount) => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...props} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});
