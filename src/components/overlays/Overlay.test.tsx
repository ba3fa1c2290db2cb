import { render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { OverlayWrapper } from '../../../test/OverlayWrapper';
import { Text } from '../Text';
import { Overlay } from './Overlay';

interface PageProps {
  overlayNames: string[];
  onClose?: (overlayName: string) => void;
}

function Page({ overlayNames, onClose }: PageProps) {
  return (
    <>
      <Text>Page</Text>
      {overlayNames.map(name => (
        <Overlay key={name} onClose={() => onClose?.(name)}>
          <Text>{name}</Text>
        </Overlay>
      ))}
    </>
  );
}

const getAccessibleText = () => screen.getByText(/./);

afterEach(() => jest.restoreAllMocks());

it('exposes only the topmost overlay to screen readers', () => {
  render(<Page overlayNames={['Sheet', 'Dialog']} />, {
    wrapper: OverlayWrapper,
  });

  expect(getAccessibleText()).toHaveTextContent('Dialog');
});

it('exposes the page again after the last overlay closes', () => {
  render(<Page overlayNames={['Sheet']} />, { wrapper: OverlayWrapper });

  screen.rerender(<Page overlayNames={[]} />);

  expect(getAccessibleText()).toHaveTextContent('Page');
});

it('closes only the topmost overlay on the Android back button', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  render(<Page overlayNames={['Sheet', 'Dialog']} onClose={onClose} />, {
    wrapper: OverlayWrapper,
  });

  const isHandled = addListener.mock.lastCall?.[1]({
    type: 'hardwareBackPress',
    timeStamp: 0,
  });

  expect(isHandled).toBe(true);
  expect(onClose.mock.calls).toEqual([['Dialog']]);
});
