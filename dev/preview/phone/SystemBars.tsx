import { useDeviceSettings } from '../device/settings';

const SIGNAL_BAR_HEIGHTS = [4, 6.5, 9, 11.5];
const WIFI_PATH =
  'M58 22.5a11.3 11.3 0 0 1 16 0l-1.6 1.6a9 9 0 0 0-12.8 0zM60.8 25.3a7.4 7.4 0 0 1 10.4 0l-1.6 1.6a5.1 5.1 0 0 0-7.2 0zM63.6 28.1a3.4 3.4 0 0 1 4.8 0L66 30.7z';

/** The status bar and the home indicator, drawn over the app. */
export function SystemBars() {
  const isOnline = useDeviceSettings(settings => settings.isOnline);
  return (
    <>
      <svg className="status-bar-shapes" width={0} height={0} aria-hidden>
        <clipPath id="status-bar-time">
          <text x={42} y={31}>
            9:41
          </text>
        </clipPath>
        <clipPath id="status-bar-icons">
          {SIGNAL_BAR_HEIGHTS.map((height, index) => (
            <rect
              key={height}
              x={34 + index * 4.7}
              y={30.5 - (isOnline ? height : 2)}
              width={3.2}
              height={isOnline ? height : 2}
              rx={1}
            />
          ))}
          {isOnline && <path d={WIFI_PATH} />}
          <rect x={81} y={19} width={23} height={12} rx={3.6} />
          <rect x={105} y={23} width={1.6} height={4} rx={0.8} />
        </clipPath>
      </svg>
      <div className="status-bar status-bar-time" />
      <div className="status-bar status-bar-icons" />
      <div className="home-indicator" />
    </>
  );
}
