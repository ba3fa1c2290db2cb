import dayjs from 'dayjs';
import { areCoordinatesEqual } from '../../../src/domain/geo';
import { BILLING_MODES } from '../../fakes/billing';
import { DEFAULT_COORDINATES, LOCATION_SIGNALS } from '../../fakes/geolocation';
import { useDeviceRecords } from '../device/records';
import {
  LOCALES,
  READ_MODES,
  useDeviceSettings,
  type DeviceSettings,
} from '../device/settings';
import { COLOR_SCHEMES, SCREEN_SIZES, useDisplay } from './display';
import {
  CommandButton,
  Field,
  getKeys,
  Section,
  SelectField,
  SwitchField,
} from './fields';

const POSITIONS = {
  'West Town, Chicago': DEFAULT_COORDINATES,
  'The Loop, Chicago': { lat: 41.8789, lng: -87.6298 },
  'Pilsen, Chicago': { lat: 41.8578, lng: -87.6605 },
  'Soho, London': { lat: 51.5136, lng: -0.1365 },
  'Shibuya, Tokyo': { lat: 35.6595, lng: 139.7005 },
};

function updateSettings(changes: Partial<DeviceSettings>): void {
  useDeviceSettings.setState(changes);
}

export function DeviceSection() {
  const display = useDisplay();
  const settings = useDeviceSettings();
  const { fixedTime, textScale } = settings;
  return (
    <Section title="Device">
      <SelectField
        label="Colour scheme"
        options={getKeys(COLOR_SCHEMES)}
        value={display.colorScheme}
        onChange={colorScheme => useDisplay.setState({ colorScheme })}
      />
      <SelectField
        label="Screen"
        options={getKeys(SCREEN_SIZES)}
        value={display.screenSize}
        onChange={screenSize => useDisplay.setState({ screenSize })}
      />
      <Field label={`Text size ${Math.round(textScale * 100)}%`}>
        <input
          type="range"
          min={1}
          max={2}
          step={0.1}
          value={textScale}
          onChange={({ target }) =>
            updateSettings({ textScale: target.valueAsNumber })
          }
        />
      </Field>
      <SelectField
        label="Region"
        options={getKeys(LOCALES)}
        value={settings.languageTag}
        onChange={languageTag => updateSettings({ languageTag })}
      />
      <Field label="Fixed clock">
        <input
          type="datetime-local"
          value={fixedTime ? dayjs(fixedTime).format('YYYY-MM-DDTHH:mm') : ''}
          onChange={({ target: { value } }) =>
            updateSettings({ fixedTime: value ? dayjs(value).format() : null })
          }
        />
      </Field>
      <SwitchField
        label="Online"
        isOn={settings.isOnline}
        onChange={isOnline => updateSettings({ isOnline })}
      />
      <SwitchField
        label="Photo access"
        isOn={settings.isPhotoAccessAllowed}
        onChange={isOn => updateSettings({ isPhotoAccessAllowed: isOn })}
      />
      <SwitchField
        label="Writes fail"
        isOn={settings.isDiskFull}
        onChange={isDiskFull => updateSettings({ isDiskFull })}
      />
      <SelectField
        label="Reads"
        options={READ_MODES}
        value={settings.readMode}
        onChange={readMode => updateSettings({ readMode })}
      />
    </Section>
  );
}

export function LocationSection() {
  const settings = useDeviceSettings();
  const positionNames = getKeys(POSITIONS);
  const positionName = positionNames.find(name =>
    areCoordinatesEqual(POSITIONS[name], settings.coordinates),
  );
  return (
    <Section title="Location">
      <SwitchField
        label="Location access"
        isOn={settings.isLocationAllowed}
        onChange={isLocationAllowed => updateSettings({ isLocationAllowed })}
      />
      <SelectField
        label="Position"
        options={positionNames}
        value={positionName ?? 'West Town, Chicago'}
        onChange={name => updateSettings({ coordinates: POSITIONS[name] })}
      />
      <SelectField
        label="Signal"
        options={LOCATION_SIGNALS}
        value={settings.locationSignal}
        onChange={locationSignal => updateSettings({ locationSignal })}
      />
    </Section>
  );
}

export function PurchasesSection() {
  const { billingMode } = useDeviceSettings();
  const { purchase, pendingPlan } = useDeviceRecords().storeAccount;
  return (
    <Section title="Purchases">
      <SelectField
        label="Billing mode"
        options={BILLING_MODES}
        value={billingMode}
        onChange={mode => updateSettings({ billingMode: mode })}
      />
      <div className="commands">
        {purchase ? (
          <CommandButton
            label={`Revoke ${purchase.plan}`}
            command={({ billing }) => billing.revokePurchase()}
          />
        ) : (
          <CommandButton
            label="Grant Pro"
            command={({ billing }) => billing.grantPurchase('yearly')}
          />
        )}
        {pendingPlan && (
          <CommandButton
            label="Complete pending"
            command={({ billing }) => billing.completePendingPurchase()}
          />
        )}
      </div>
    </Section>
  );
}
