import { type ComponentType, type ReactElement, Suspense, use } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';

import type { Services } from '../../src/services/types';
import { type BuildingHistory, seedStorage } from '../../test/seedStorage';
import {
  DEMO_BUILDING_IDS,
  DEMO_BUILDINGS,
  DEMO_REVISIONS,
  type DemoBuildingId,
} from '../demoBuildings';
import { DevApp } from '../DevApp';
import type { DeviceStore } from './deviceStore';
import { injectFailures } from './injectFailures';
import { createPreviewServices } from './previewServices';
import type { Seed } from './previewState';

const DAY_MS = 86_400_000;
const REVISION_INTERVAL_DAYS = 45;

function buildDemoHistory(id: DemoBuildingId, currentDate: Date): BuildingHistory {
  const revisions = [...(DEMO_REVISIONS[id] ?? []), {}];
  return revisions.map((changes, index) => {
    const ageDays =
      2 * DEMO_BUILDING_IDS.indexOf(id) + REVISION_INTERVAL_DAYS * (revisions.length - 1 - index);
    return {
      input: { ...DEMO_BUILDINGS[id], ...changes },
      date: new Date(currentDate.getTime() - ageDays * DAY_MS),
    };
  });
}

async function applySeed(services: Services, seed: Seed | null): Promise<void> {
  if (!seed) return;
  const { buildings = [], ...settings } = seed;
  const ids = buildings === 'all' ? DEMO_BUILDING_IDS : buildings;
  await seedStorage(services, {
    settings,
    buildings: ids.map((id) => buildDemoHistory(id, services.getCurrentDate())),
  });
}

export function createPreviewApp(deviceStore: DeviceStore, seed: Seed | null): ComponentType {
  const workingServices = createPreviewServices(deviceStore);
  const services = injectFailures(workingServices, deviceStore);
  const seeding = applySeed(workingServices, seed);

  // The text scale and the presence of a tile map are fixed at launch.
  deviceStore.subscribe(({ textScale, tileMap }) => {
    const isTileMapToggled = tileMap && (tileMap === 'off') !== (services.TileMap === null);
    if (textScale || isTileMapToggled) location.reload();
  });

  function SeededApp(): ReactElement {
    use(seeding);
    return <DevApp services={services} />;
  }

  return function PreviewApp() {
    return (
      <View
        testID="preview-app"
        style={[styles.root, { direction: I18nManager.isRTL ? 'rtl' : 'ltr' }]}
      >
        <Suspense>
          <SeededApp />
        </Suspense>
      </View>
    );
  };
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden' } });
