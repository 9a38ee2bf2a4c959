import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Skeleton } from '../../../components/Skeleton';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { getErrorMessage } from '../../../store/errorMessage';
import { CARD_GAP, RADII } from '../../../theme/layout';

const SKELETON_HEIGHTS = [220, 120, 120];

export function LoadingScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslator();
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.cards}>
        {SKELETON_HEIGHTS.map((height, index) => (
          <Skeleton key={index} height={height} radius={RADII.card} />
        ))}
      </View>
    </Screen>
  );
}

interface LoadFailedScreenProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

export function LoadFailedScreen({ title, error, onRetry }: LoadFailedScreenProps): ReactElement {
  const translator = useTranslator();
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <EmptyState
        icon="alert-circle-outline"
        tone="VERY_HIGH"
        title={translator.t('report.loadFailed')}
        message={getErrorMessage(error, translator)}
      >
        <Button label={translator.t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

export function MissingReportScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const openBuildings = (): void =>
    navigation.navigate('Tabs', { screen: 'Buildings' }, { pop: true });
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <EmptyState
        icon="file-search-outline"
        tone="NEUTRAL"
        title={t('report.missing.title')}
        message={t('report.missing.body')}
      >
        <Button label={t('report.missing.action')} onPress={openBuildings} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { gap: CARD_GAP } });
