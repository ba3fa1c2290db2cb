import dayjs from 'dayjs';
import type { DateTimePickerProps } from '../../../src/services/views';
import './views.css';

const DATE_TIME_INPUT_FORMAT = 'YYYY-MM-DDTHH:mm';

export function DateTimePicker({
  value,
  maximumDate,
  onChange,
}: DateTimePickerProps) {
  return (
    <input
      type="datetime-local"
      className="date-time-picker"
      aria-label="Date and time"
      value={dayjs(value).format(DATE_TIME_INPUT_FORMAT)}
      max={dayjs(maximumDate).format(DATE_TIME_INPUT_FORMAT)}
      onChange={({ target }) => {
        if (target.value) {
          onChange(dayjs(target.value).toDate());
        }
      }}
    />
  );
}
