import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { KeyboardInsetView } from './KeyboardInsetView';

const INSETS = { top: 0, left: 0, right: 0, bottom: 24 };
const KEYBOARD_OVERLAP = 300;

function showKeyboard() {
  const height =
    Platform.OS === 'android'
      ? KEYBOARD_OVERLAP - INSETS.bottom
      : KEYBOARD_OVERLAP;
  act(() => {
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height } });
  });
}

function hideKeyboard() {
  act(() => {
    DeviceEventEmitter.emit('keyboardDidHide');
  });
}

function renderView(bottomOffset = 0) {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <KeyboardInsetView bottomOffset={bottomOffset} />
    </SafeAreaInsetsContext>,
  );
}

afterEach(hideKeyboard);

it('pads its content when the keyboard opens', () => {
  renderView();

  showKeyboard();

  expect(screen.root).toHaveStyle({ paddingBottom: KEYBOARD_OVERLAP });
});

it('pads its content if the keyboard is open when it mounts', () => {
  showKeyboard();

  renderView();

  expect(screen.root).toHaveStyle({ paddingBottom: KEYBOARD_OVERLAP });
});

it('subtracts bottomOffset from the padding', () => {
  renderView(80);

  showKeyboard();

  expect(screen.root).toHaveStyle({ paddingBottom: KEYBOARD_OVERLAP - 80 });
});

it('removes the padding when the keyboard closes', () => {
  renderView();
  showKeyboard();

  hideKeyboard();

  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});
