import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import type { ReportModel } from '../../../reporting/reportTypes';
import { FactorItem } from './FactorItem';
import { StatTiles } from './StatTiles';

export function FactorsCard({ report }: { report: ReportModel }): ReactElement {
  const { factors, score } = report;
  return (
    <Card title={factors.title} style={styles.card}>
      <StatTiles
        tiles={score.shares.map(({ pointsText, label }) => ({
          value: pointsText,
          captions: [label],
        }))}
      />
      {factors.rows.map((row) => (
        <FactorItem key={row.key} row={row} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 16 } });
