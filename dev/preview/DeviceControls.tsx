import type { ReactElement } from 'react';

import { DEMO_BUILDINGS } from '../demoBuildings';
import { type DeviceState, operationModeSchema, permissionSchema } from './previewState';

/** Maps each option's label to its value. */
type Options<Value> = Record<string, Value>;

function buildOptions<Value extends string>(values: readonly Value[]): Options<Value> {
  return Object.fromEntries(values.map((value) => [value, value]));
}

const { avcilar, berlin, lima, hilo, taveuni } = DEMO_BUILDINGS;
const POSITIONS = {
  Avcılar: avcilar,
  Berlin: berlin,
  Lima: lima,
  Hilo: hilo,
  Taveuni: taveuni,
  'At sea': { lat: 35, lon: -40 },
};
const ACCURACIES = { '18 m': 18, '120 m': 120, '3,000 m': 3000, unknown: null };
const PERMISSIONS = buildOptions(permissionSchema.options);
const OPERATION_MODES = buildOptions(operationModeSchema.options);
const ON_OFF = { on: true, off: false };

interface SelectProps<Value> {
  label: string;
  value: Value;
  options: Options<Value>;
  onChange: (value: Value) => void;
}

function Select<Value>({ label, value, options, onChange }: SelectProps<Value>): ReactElement {
  const labels = Object.keys(options);
  const selectedLabel = labels.find(
    (key) => JSON.stringify(options[key]) === JSON.stringify(value),
  );
  return (
    <label>
      {label}
      <select
        value={selectedLabel ?? 'custom'}
        onChange={(event) => onChange(options[event.target.value] as Value)}
      >
        {!selectedLabel && <option>custom</option>}
        {labels.map((key) => (
          <option key={key}>{key}</option>
        ))}
      </select>
    </label>
  );
}

interface DeviceControlsProps {
  device: DeviceState;
  onChange: (changes: Partial<DeviceState>) => void;
}

export function DeviceControls({ device, onChange }: DeviceControlsProps): ReactElement {
  function renderSelect<Key extends keyof DeviceState>(
    label: string,
    key: Key,
    options: Options<DeviceState[Key]>,
  ): ReactElement {
    return (
      <Select
        label={label}
        value={device[key]}
        options={options}
        onChange={(value) => onChange({ [key]: value })}
      />
    );
  }

  const { fix } = device;
  const accuracyM = fix ? fix.accuracyM : ACCURACIES['18 m'];
  const fixes = Object.fromEntries(
    Object.entries(POSITIONS).map(([name, { lat, lon }]) => [name, { lat, lon, accuracyM }]),
  );

  return (
    <>
      <fieldset>
        <legend>Location</legend>
        {renderSelect('GPS fix', 'fix', { ...fixes, none: null })}
        {fix && (
          <Select<number | null>
            label="Accuracy"
            value={accuracyM}
            options={ACCURACIES}
            onChange={(value) => onChange({ fix: { ...fix, accuracyM: value } })}
          />
        )}
        {renderSelect('Permission', 'permission', PERMISSIONS)}
        {renderSelect('Prompt result', 'promptResult', PERMISSIONS)}
        {renderSelect('Location services', 'isLocationEnabled', ON_OFF)}
      </fieldset>
      <fieldset>
        <legend>Device</legend>
        {renderSelect('Network', 'isOnline', ON_OFF)}
        {renderSelect('Tile map', 'tileMap', buildOptions(['on', 'off', 'failing']))}
        {renderSelect('Ad', 'ad', buildOptions(['placeholder', 'house', 'failing']))}
        {renderSelect('Text size', 'textScale', { '100%': 1, '150%': 1.5, '200%': 2 })}
      </fieldset>
      <fieldset>
        <legend>Failures</legend>
        {renderSelect('Storage reads', 'storageRead', OPERATION_MODES)}
        {renderSelect('Storage writes', 'storageWrite', OPERATION_MODES)}
        {renderSelect('File writes', 'fileWrite', OPERATION_MODES)}
        {renderSelect('Datasets', 'datasets', OPERATION_MODES)}
        {renderSelect('PDF', 'pdf', OPERATION_MODES)}
      </fieldset>
    </>
  );
}
