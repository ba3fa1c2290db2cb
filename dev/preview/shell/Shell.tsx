import { ActivitySection } from './ActivitySection';
import {
  DeviceSection,
  LocationSection,
  PurchasesSection,
} from './deviceSections';
import { COLOR_SCHEMES, SCREEN_SIZES, useDisplay } from './display';
import { InstallationSection } from './InstallationSection';
import { phoneFrameRef } from './phoneFrame';
import { ShareInSection, ShortcutsSection } from './triggerSections';

const ICON_URL = new URL('../../../assets/icons/classic.png', import.meta.url);

export function Shell() {
  const display = useDisplay();
  const colorScheme = COLOR_SCHEMES[display.colorScheme];
  return (
    <div className="shell" style={{ colorScheme }}>
      <div className="phone" style={SCREEN_SIZES[display.screenSize]}>
        <iframe
          ref={phoneFrameRef}
          title="Platemark"
          src={`./phone.html${location.search}`}
        />
      </div>
      <aside className="panel" aria-label="Device controls">
        <header>
          <img src={ICON_URL.href} alt="" />
          <div>
            <h1>Platemark</h1>
            <p>Development preview on a simulated phone</p>
          </div>
        </header>
        <div className="panel-columns">
          <div>
            <DeviceSection />
            <LocationSection />
            <PurchasesSection />
            <InstallationSection />
          </div>
          <div>
            <ShortcutsSection />
            <ShareInSection />
            <ActivitySection />
          </div>
        </div>
      </aside>
    </div>
  );
}
