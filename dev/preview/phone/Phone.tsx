import { LOG_VISIT_LINK } from '../../../src/domain/logVisitLink';
import type { Services } from '../../../src/services/services';
import type { PreviewControls } from '../device/controls';
import { useDeviceRecords } from '../device/records';
import { WidgetCard } from '../WidgetCard';
import { useAppProcess } from './appProcess';
import { SystemBars } from './SystemBars';

function HomeScreen({ controls }: { controls: PreviewControls }) {
  const appIcon = useDeviceRecords(records => records.appIcon);
  const iconUrl = new URL(
    `../../../assets/icons/${appIcon}.png`,
    import.meta.url,
  );
  return (
    <main className="home-screen">
      <WidgetCard onPress={() => void controls.openLink(LOG_VISIT_LINK)} />
      <button
        type="button"
        className="home-screen-app"
        onClick={() => void controls.openApp()}
      >
        <img src={iconUrl.href} alt="" />
        Platemark
      </button>
    </main>
  );
}

interface PhoneProps {
  services: Services;
  controls: PreviewControls;
}

export function Phone({ services, controls }: PhoneProps) {
  const { App } = useAppProcess();
  return (
    <>
      {App ? <App services={services} /> : <HomeScreen controls={controls} />}
      <SystemBars />
    </>
  );
}
