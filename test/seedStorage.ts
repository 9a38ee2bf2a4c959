import type { BuildingInput } from '../src/risk/building';
import type { Services } from '../src/services/types';
import type { Settings } from '../src/storage/settings';
import type { BuildingSummary } from '../src/store/buildings';
import { analyzeBuilding, loadBuildings } from '../src/store/buildingThunks';
import { loadSettings, updateSettings } from '../src/store/settings';
import { createAppStore } from '../src/store/store';

/** The successive analyses of one building, oldest first. */
export type BuildingHistory = { input: BuildingInput; date: Date }[];

interface StorageSeed {
  settings?: Partial<Settings>;
  buildings: BuildingHistory[];
}

/** Writes through the app's own thunks, so the stored records are those that a user would have. */
export async function seedStorage(
  services: Services,
  { settings, buildings }: StorageSeed,
): Promise<BuildingSummary[]> {
  let currentDate = services.getCurrentDate();
  const { dispatch } = createAppStore({ ...services, getCurrentDate: () => currentDate });

  if (settings) {
    await dispatch(loadSettings());
    await dispatch(updateSettings(settings));
  }
  if (buildings.length > 0) await dispatch(loadBuildings());

  const summaries: BuildingSummary[] = [];
  for (const history of buildings) {
    let summary: BuildingSummary | undefined;
    for (const { input, date } of history) {
      currentDate = date;
      summary = await dispatch(analyzeBuilding({ input, buildingId: summary?.building.id }));
    }
    if (summary) summaries.push(summary);
  }
  return summaries;
}
