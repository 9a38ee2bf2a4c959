import type { ReactElement } from 'react';

import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import type { EarthquakeSection, ZoneSection } from '../../../reporting/reportTypes';
import { StatTiles } from './StatTiles';

export function EarthquakesCard({ earthquakes }: { earthquakes: EarthquakeSection }): ReactElement {
  const tiles = earthquakes.largest.map(({ magnitude, year, distance }) => ({
    value: magnitude,
    captions: [year, distance],
  }));
  return (
    <Card title={earthquakes.title}>
      <Text>{earthquakes.summary}</Text>
      {tiles.length > 0 && <StatTiles tiles={tiles} />}
      <Text variant="caption" isSecondary>
        {earthquakes.note}
      </Text>
    </Card>
  );
}

/** Renders nothing for an excluded zone, because its factor row gives the reason. */
export function ZoneCard({ zone }: { zone: ZoneSection }): ReactElement | null {
  if (zone.values.length === 0) return null;
  return (
    <Card title={zone.title}>
      <StatTiles tiles={zone.values.map(({ value, label }) => ({ value, captions: [label] }))} />
      <Text variant="caption" isSecondary>
        {zone.note}
      </Text>
    </Card>
  );
}
