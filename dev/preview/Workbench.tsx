import { type ReactElement, useRef, useState, useSyncExternalStore } from 'react';

import { LIGHT_COLORS } from '../../src/theme/colors';
import { DeviceControls } from './DeviceControls';
import type { DeviceStore } from './deviceStore';
import { APP_PATH, type DeviceState, formatPreviewQuery, type Seed } from './previewState';

const { background, border, card, secondaryText, text } = LIGHT_COLORS;

const WORKBENCH_CSS = `
  main { flex: 1; display: flex; flex-wrap: wrap; gap: 32px; justify-content: center; align-content: safe center;
    overflow: auto; background: ${background}; color: ${text}; font: 14px system-ui, sans-serif; }
  iframe { width: 100%; height: 100dvh; border: 0; }
  @media (min-width: 520px) {
    iframe { width: 390px; height: min(844px, 100dvh - 48px); border: 10px solid ${text}; border-radius: 52px;
      background: ${text}; }
  }
  aside { width: 290px; align-self: center; }
  h1 { margin: 0 0 12px; font-size: 20px; }
  fieldset { display: grid; gap: 6px; margin: 0 0 12px; padding: 8px 14px 14px; border: 1px solid ${border};
    border-radius: 12px; background: ${card}; }
  legend { padding: 0 4px; color: ${secondaryText}; font-weight: 600; }
  label { display: flex; justify-content: space-between; align-items: center; }
  select, button { padding: 4px 8px; border: 1px solid ${border}; border-radius: 6px; background: ${background}; font: inherit; }
  select { width: 140px; }
`;

interface WorkbenchProps {
  deviceStore: DeviceStore;
  initialSeed: Seed | null;
}

/** The phone frame and the developer's controls. The iframe gives the app a phone-sized window. */
export function Workbench({ deviceStore, initialSeed }: WorkbenchProps): ReactElement {
  const device = useSyncExternalStore(deviceStore.subscribe, deviceStore.getState);
  const getAppUrl = (seed: Seed | null): string =>
    APP_PATH + formatPreviewQuery({ ...device, ...seed });
  const [initialUrl] = useState(() => getAppUrl(initialSeed));
  const frameRef = useRef<HTMLIFrameElement>(null);

  function updateDevice(changes: Partial<DeviceState>): void {
    deviceStore.update(changes);
    frameRef.current?.contentWindow?.updateDeviceState(changes);
  }

  function launchApp(seed: Seed | null): void {
    frameRef.current?.contentWindow?.location.replace(getAppUrl(seed));
  }

  return (
    <main>
      <style>{WORKBENCH_CSS}</style>
      <iframe ref={frameRef} title="Basalt" src={initialUrl} />
      <aside>
        <h1>Preview controls</h1>
        <DeviceControls device={device} onChange={updateDevice} />
        <fieldset>
          <legend>App</legend>
          <button onClick={() => launchApp(null)}>Restart</button>
          <button onClick={() => launchApp({ buildings: 'all', disclaimerAccepted: true })}>
            Replace data with demo buildings
          </button>
          <button onClick={() => launchApp({ buildings: [] })}>Erase data (fresh install)</button>
        </fieldset>
      </aside>
    </main>
  );
}
