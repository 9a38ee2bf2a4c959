import type { ReactElement } from 'react';

import { createDeviceServices } from '../src/platform/createDeviceServices';
import { DevApp } from './DevApp';
import { DEV_DATASETS } from './devDatasets';
import { placeholderAdSlot } from './placeholderAdSlot';

const services = { ...createDeviceServices(DEV_DATASETS), adSlot: placeholderAdSlot };

export function PhoneRoot(): ReactElement {
  return <DevApp services={services} />;
}
