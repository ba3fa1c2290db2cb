import { scenario, SCENARIOS } from '../device/scenario';
import { useDeviceSettings } from '../device/settings';
import { CommandButton, Section, SelectField } from './fields';
import { phoneFrameRef } from './phoneFrame';

export function InstallationSection() {
  const { platform } = useDeviceSettings();
  return (
    <Section title="Installation">
      <SelectField
        label="Scenario"
        options={SCENARIOS}
        value={scenario}
        onChange={value => location.assign(`?scenario=${value}`)}
      />
      <SelectField
        label="Platform"
        options={['ios', 'android']}
        value={platform}
        onChange={value => {
          useDeviceSettings.setState({ platform: value });
          phoneFrameRef.current?.contentWindow?.location.reload();
        }}
      />
      <div className="commands">
        <CommandButton label="Quit app" command={phone => phone.quitApp()} />
        <CommandButton
          label="Reinstall"
          command={phone => phone.reinstallApp()}
        />
        <CommandButton label="Reset" command={phone => phone.resetDevice()} />
      </div>
    </Section>
  );
}
