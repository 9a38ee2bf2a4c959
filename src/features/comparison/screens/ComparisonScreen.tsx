import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SharePdfButton } from '../../../components/SharePdfButton';
import { Text } from '../../../components/Text';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { buildComparisonModel, MIN_COMPARED_BUILDINGS } from '../../../reporting/comparisonModel';
import { selectBuildingSummary } from '../../../store/buildings';
import { useAppSelector } from '../../../store/hooks';
import { BeyondScoreCard } from '../components/BeyondScoreCard';
import { DifferencesCard } from '../components/DifferencesCard';
import { FactorGrid } from '../components/FactorGrid';
import { ScoreColumns } from '../components/ScoreColumns';

type ComparisonScreenProps = StaticScreenProps<ReactNavigation.RootParamList['Comparison']>;

export function ComparisonScreen({ route }: ComparisonScreenProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  // A building can be deleted from its report, which opens on top of this screen.
  const assessments = useAppSelector(
    (state) =>
      route.params.buildingIds.flatMap(
        (id) => selectBuildingSummary(state, id)?.latestAssessment ?? [],
      ),
    shallowEqual,
  );
  const model = useMemo(
    () => buildComparisonModel(assessments, translator),
    [assessments, translator],
  );
  const header = <ScreenHeader title={model.title} />;

  if (assessments.length < MIN_COMPARED_BUILDINGS) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="compare-horizontal"
          title={t('comparison.missing.title')}
          message={t('comparison.missing.body')}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<SharePdfButton assessments={assessments} />}>
      <ScoreColumns buildings={model.buildings} />
      {model.notes.map((note) => (
        <Notice key={note} kind="info" message={note} />
      ))}
      <BeyondScoreCard title={model.beyondScoreTitle} buildings={model.buildings} />
      <DifferencesCard {...model.differences} />
      <FactorGrid {...model.factors} />
      <Text variant="caption" isSecondary isCentered>
        {t('common.disclaimer')}
      </Text>
    </Screen>
  );
}
