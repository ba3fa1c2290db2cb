import type { ReactNode } from 'react';
import type { PreviewControls } from '../device/controls';
import { runOnPhone } from './phoneFrame';

export function Section(props: { title: string; children: ReactNode }) {
  return (
    <section>
      <h2>{props.title}</h2>
      {props.children}
    </section>
  );
}

export function Field(props: { label: string; children: ReactNode }) {
  return (
    <label className="field">
      <span>{props.label}</span>
      {props.children}
    </label>
  );
}

interface SwitchFieldProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchField({ label, isOn, onChange }: SwitchFieldProps) {
  return (
    <Field label={label}>
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </Field>
  );
}

const OPTION_LABELS: Record<string, string> = {
  ios: 'iOS',
  'first-launch': 'First launch',
};

function formatOption(option: string): string {
  const isLanguageTag = /^[a-z]{2}-[A-Z]{2}$/.test(option);
  return (
    OPTION_LABELS[option] ??
    (isLanguageTag
      ? option
      : option.replace(/^./, letter => letter.toUpperCase()))
  );
}

interface SelectFieldProps<Option> {
  label: string;
  options: readonly Option[];
  value: Option;
  onChange: (value: Option) => void;
}

export function SelectField<Option extends string>({
  label,
  options,
  value,
  onChange,
}: SelectFieldProps<Option>) {
  return (
    <Field label={label}>
      <select
        value={value}
        onChange={event => onChange(event.target.value as Option)}
      >
        {options.map(option => (
          <option key={option} value={option}>
            {formatOption(option)}
          </option>
        ))}
      </select>
    </Field>
  );
}

interface CommandButtonProps {
  label: string;
  command: (controls: PreviewControls) => void | Promise<void>;
}

export function CommandButton({ label, command }: CommandButtonProps) {
  return (
    <button
      type="button"
      className="command"
      onClick={() => runOnPhone(command)}
    >
      {label}
    </button>
  );
}

export function getKeys<Key extends string>(record: Record<Key, unknown>) {
  return Object.keys(record) as Key[];
}
