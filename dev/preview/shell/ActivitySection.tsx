import { useDeviceRecords, type DeviceEvent } from '../device/records';
import { Section } from './fields';

function describeEvent(event: DeviceEvent): string {
  switch (event.kind) {
    case 'sharedText':
      return `Shared text: ${event.message}`;
    case 'sharedFile':
      return `Shared file: ${event.name}`;
    case 'url':
      return `Opened ${event.url}`;
    case 'directions':
      return `Opened directions to ${event.name}`;
    case 'deviceSettings':
      return 'Opened the device settings';
    case 'haptic':
      return `Haptic: ${event.event}`;
  }
}

export function ActivitySection() {
  const { events } = useDeviceRecords();
  return (
    <Section title="Sent by the app">
      {events.length === 0 ? (
        <p>Shared text and files, opened links and haptics appear here.</p>
      ) : (
        <ul className="activity">
          {events
            .map((event, index) => <li key={index}>{describeEvent(event)}</li>)
            .reverse()}
        </ul>
      )}
    </Section>
  );
}
