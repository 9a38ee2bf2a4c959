import { type DeviceState, deviceStateSchema, formatPreviewQuery } from './previewState';

type Listener = (changes: Partial<DeviceState>) => void;

export interface DeviceStore {
  getState(): DeviceState;
  update(changes: Partial<DeviceState>): void;
  subscribe(listener: Listener): () => void;
}

/** Keeps the state in the URL, without the seed, so that a reload keeps both it and the user's data. */
export function createDeviceStore(initialState: DeviceState): DeviceStore {
  const listeners = new Set<Listener>();
  let state = initialState;
  history.replaceState(null, '', formatPreviewQuery(state));

  return {
    getState: () => state,
    update(changes) {
      state = deviceStateSchema.parse({ ...state, ...changes });
      history.replaceState(null, '', formatPreviewQuery(state));
      listeners.forEach((listener) => listener(changes));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
