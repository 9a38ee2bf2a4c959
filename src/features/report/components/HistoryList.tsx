import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { useTranslator } from '../../../i18n/TranslatorContext';
import type { Assessment } from '../../../risk/assessment';
import { getBottomMargin, GUTTER } from '../../../theme/layout';
import { useAssessments } from '../useAssessments';
import { HistoryItem } from './HistoryItem';
import { LoadFailedScreen, LoadingScreen } from './StatusScreens';

export function HistoryList({ latestAssessment }: { latestAssessment: Assessment }): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { state, retry } = useAssessments(latestAssessment.buildingId);
  const title = t('history.title');

  if (state.status === 'loading') return <LoadingScreen title={title} />;
  if (state.status === 'failed') {
    return <LoadFailedScreen title={title} error={state.error} onRetry={retry} />;
  }

  const openAssessment = ({ id, buildingId }: Assessment): void => {
    if (id === latestAssessment.id) navigation.goBack();
    else navigation.navigate('Report', { buildingId, assessmentId: id });
  };

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={title} subtitle={latestAssessment.input.name} />}
    >
      <FlashList
        data={state.assessments}
        keyExtractor={({ id }) => id}
        contentContainerStyle={{
          paddingHorizontal: GUTTER,
          paddingBottom: getBottomMargin(insets.bottom),
        }}
        renderItem={({ item, index }) => (
          <HistoryItem
            assessment={item}
            previous={state.assessments[index + 1]}
            isLatest={item.id === latestAssessment.id}
            onPress={() => openAssessment(item)}
          />
        )}
        ListFooterComponent={
          <Text variant="caption" isSecondary isCentered style={styles.hint}>
            {t('history.hint')}
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: 24, paddingVertical: 4 } });
