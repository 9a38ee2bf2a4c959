import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/platform/createDeviceServices';
import { RELEASE_DATASETS } from './src/platform/releaseDatasets';

const services = createDeviceServices(RELEASE_DATASETS);

registerRootComponent(() => createElement(App, { services }));
