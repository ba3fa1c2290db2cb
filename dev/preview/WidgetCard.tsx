import dayjs from 'dayjs';
import { useDeviceRecords } from './device/records';
import './widgetCard.css';

/** The home-screen widget, showing the content that the app last sent. */
export function WidgetCard({ onPress }: { onPress: () => void }) {
  const lastVisit = useDeviceRecords(
    records => records.widgetContent?.lastVisit,
  );
  return (
    <button type="button" className="widget-card" onClick={onPress}>
      <span className="widget-card-emoji">{lastVisit?.emoji ?? '🍽️'}</span>
      <span className="widget-card-title">
        {lastVisit?.placeName ?? 'No visits yet'}
      </span>
      <span className="widget-card-date">
        {lastVisit && `Last visit, ${dayjs(lastVisit.day).format('D MMM')}`}
      </span>
      <span className="widget-card-action">Log a visit</span>
    </button>
  );
}
