import { useMemo } from 'react';

import { resolveCountry } from '../../../datasets/country';
import type { CountryResolution } from '../../../datasets/types';
import type { Coordinates } from '../../../geo/types';
import type { DatasetsResult } from '../../../store/useDatasets';

/** Returns null until the datasets are ready and there is a `location`. */
export function useCountryResolution(
  datasetsState: DatasetsResult,
  location: Coordinates | null,
): CountryResolution | null {
  const datasets = datasetsState.status === 'ready' ? datasetsState.datasets : null;
  return useMemo(
    () => datasets && location && resolveCountry(datasets, location),
    [datasets, location],
  );
}
