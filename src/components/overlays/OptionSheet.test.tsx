import { fireEvent, render, screen } from '@testing-library/react-native';
import { OverlayWrapper } from '../../../test/OverlayWrapper';
import { MultiOptionSheet, OptionSheet } from './OptionSheet';

const SHEET_PROPS = {
  isOpen: true,
  title: 'Cuisine',
  searchPlaceholder: 'Search cuisines',
  options: [
    { value: 'crepes', label: 'Crêpes' },
    { value: 'thai', label: 'Thai' },
  ],
};

function renderSingleSheet() {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(<OptionSheet {...SHEET_PROPS} {...handlers} value="crepes" />, {
    wrapper: OverlayWrapper,
  });
  return handlers;
}

it('reports a single choice and closes', () => {
  const { onChange, onClose } = renderSingleSheet();

  fireEvent.press(screen.getByRole('radio', { name: 'Thai', checked: false }));

  expect(onChange).toHaveBeenCalledWith('thai');
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('searches without regard to case and accents', () => {
  renderSingleSheet();

  fireEvent.changeText(screen.getByLabelText('Search cuisines'), 'CREP');

  expect(screen.getByRole('radio')).toHaveAccessibleName('Crêpes');
});

it.each([
  ['Thai', ['crepes', 'thai']],
  ['Crêpes', []],
])('toggles %s in a multiple choice', (name, expected) => {
  const onChange = jest.fn();
  render(
    <MultiOptionSheet
      {...SHEET_PROPS}
      values={['crepes']}
      onChange={onChange}
      onClose={jest.fn()}
    />,
    { wrapper: OverlayWrapper },
  );

  fireEvent.press(screen.getByRole('checkbox', { name }));

  expect(onChange).toHaveBeenCalledWith(expected);
});
