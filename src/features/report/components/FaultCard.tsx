import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { FaultMiniMap } from '../../../components/map/FaultMiniMap';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useIsNarrow } from '../../../components/useIsNarrow';
import type { ReportModel } from '../../../reporting/reportTypes';
import type { Assessment } from '../../../risk/assessment';

interface FaultCardProps {
  assessment: Assessment;
  report: ReportModel;
}

export function FaultCard({ assessment, report }: FaultCardProps): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const { fault, siteNotices } = report;
  const openMap = (): void =>
    navigation.navigate(
      'Tabs',
      { screen: 'Map', params: { buildingId: assessment.buildingId } },
      { pop: true },
    );

  return (
    <Card style={styles.card}>
      <FaultMiniMap assessment={assessment} onPress={openMap} />
      <View style={styles.body}>
        <View>
          <Text variant="caption" weight="500" role="heading" isSecondary>
            {fault.title}
          </Text>
          <View accessible style={!isNarrow && styles.fault}>
            <View style={!isNarrow && styles.names}>
              <Text variant="rowTitle">{fault.name}</Text>
              {fault.details.length > 0 && <Text isSecondary>{fault.details.join(' · ')}</Text>}
            </View>
            {fault.distance !== null && <Text variant="cardTitle">{fault.distance}</Text>}
          </View>
        </View>
        {siteNotices.map(({ key, icon, tone, title, body }) => (
          <Notice
            key={key}
            kind={tone === 'NEUTRAL' ? 'neutral' : 'warning'}
            icon={icon}
            title={title}
            message={body}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  body: { padding: 18, paddingTop: 14, gap: 12 },
  fault: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  names: { flexGrow: 1, flexBasis: 150 },
});
