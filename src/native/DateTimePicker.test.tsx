import { fireEvent, render, screen } from '@testing-library/react-native';
import { describePlatform } from '../../test/native/describePlatform';
import {
  datePickerModule,
  timePickerModule,
} from '../../test/native/deviceModules';
import { DateTimePicker } from './DateTimePicker';

const INITIAL_VALUE = new Date('2027-01-10T12:00Z');
const PICKED_DATE = new Date('2026-12-31T12:00Z');
const PICKED_DATE_TIME = new Date('2026-12-31T23:30Z');

const onChange = jest.fn();
const onClose = jest.fn();

const createPicker = (value = INITIAL_VALUE) => (
  <DateTimePicker
    value={value}
    maximumDate={INITIAL_VALUE}
    accentColor="#D9480F"
    isDark
    onChange={onChange}
    onClose={onClose}
  />
);

beforeEach(() => jest.clearAllMocks());

describePlatform('ios', () => {
  it('shows an inline date and time control', () => {
    render(createPicker());

    expect(screen.root.props).toMatchObject({
      mode: 'datetime',
      displayIOS: 'inline',
      themeVariant: 'dark',
      maximumDate: INITIAL_VALUE.getTime(),
    });
  });

  it('reports the picked value', () => {
    render(createPicker());

    fireEvent(screen.root, 'change', {
      nativeEvent: { timestamp: PICKED_DATE_TIME.getTime() },
    });

    expect(onChange).toHaveBeenCalledWith(PICKED_DATE_TIME);
  });
});

describePlatform('android', () => {
  async function renderAndAnswerDialogs(): Promise<void> {
    render(createPicker());
    await jest.advanceTimersByTimeAsync(0);
  }

  beforeEach(() => {
    datePickerModule.open.mockResolvedValue({
      action: 'dateSetAction',
      timestamp: PICKED_DATE.getTime(),
    });
    timePickerModule.open.mockResolvedValue({
      action: 'timeSetAction',
      timestamp: PICKED_DATE_TIME.getTime(),
    });
  });

  it('opens the time dialog on the picked date', async () => {
    await renderAndAnswerDialogs();

    expect(timePickerModule.open).toHaveBeenCalledWith(
      expect.objectContaining({ value: PICKED_DATE.getTime() }),
    );
  });

  it('reports the date and time, then closes', async () => {
    await renderAndAnswerDialogs();

    expect(onChange.mock.calls).toEqual([[PICKED_DATE_TIME]]);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['date', datePickerModule],
    ['time', timePickerModule],
  ])('only closes when the %s dialog is cancelled', async (_, dialog) => {
    dialog.open.mockResolvedValue({ action: 'dismissedAction' });

    await renderAndAnswerDialogs();

    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('closes when a dialog cannot be shown', async () => {
    datePickerModule.open.mockRejectedValue(new Error('No activity'));

    await renderAndAnswerDialogs();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('does not reopen the dialogs when its value changes', async () => {
    await renderAndAnswerDialogs();

    screen.rerender(createPicker(PICKED_DATE_TIME));

    expect(datePickerModule.open).toHaveBeenCalledTimes(1);
  });
});
