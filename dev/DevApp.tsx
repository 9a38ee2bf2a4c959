import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { App } from '../src/App';
import type { Services } from '../src/services/types';
import { LIGHT_COLORS } from '../src/theme/colors';
import { SAMPLE_VERSION } from './sampleData/sampleRecords';

/** The app, under a permanent banner when its datasets are invented. */
export function DevApp({ services }: { services: Services }): ReactElement {
  if (services.datasetAssets.version !== SAMPLE_VERSION) return <App services={services} />;

  return (
    <SafeAreaProvider>
      <View style={styles.app}>
        <App services={services} />
      </View>
      <SafeAreaView edges={['bottom']} style={styles.banner}>
        <Text style={styles.bannerText}>Sample data: faults and results are invented</Text>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  banner: { backgroundColor: LIGHT_COLORS.danger },
  bannerText: { padding: 4, color: LIGHT_COLORS.onDanger, fontSize: 13, textAlign: 'center' },
});
