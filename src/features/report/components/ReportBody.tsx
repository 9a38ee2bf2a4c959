import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdBanner } from '../../../components/AdBanner';
import { ListGroup } from '../../../components/ListGroup';
import { Text } from '../../../components/Text';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { buildReportModel } from '../../../reporting/reportModel';
import type { Assessment } from '../../../risk/assessment';
import { ActionsCard } from './ActionsCard';
import { AnswersRow } from './AnswersRow';
import { CodeCard } from './CodeCard';
import { FactorsCard } from './FactorsCard';
import { FaultCard } from './FaultCard';
import { EarthquakesCard, ZoneCard } from './HazardCards';
import { LimitsCard } from './LimitsCard';
import { ReferralCard } from './ReferralCard';
import { ScoreCard } from './ScoreCard';

interface ReportBodyProps {
  assessment: Assessment;
  /** Follows the referral, so that nothing comes between it and the score. */
  notice?: ReactNode;
  historyRow?: ReactNode;
}

export function ReportBody({ assessment, notice, historyRow }: ReportBodyProps): ReactElement {
  const translator = useTranslator();
  const report = useMemo(() => buildReportModel(assessment, translator), [assessment, translator]);

  return (
    <>
      <ScoreCard score={report.score} assessment={assessment} />
      <ReferralCard referral={report.referral} />
      {notice}
      <ActionsCard actions={report.actions} contacts={report.contacts} />
      <FactorsCard report={report} />
      <FaultCard assessment={assessment} report={report} />
      <EarthquakesCard earthquakes={report.earthquakes} />
      <ZoneCard zone={report.zone} />
      <CodeCard code={report.code} />
      <LimitsCard limits={report.limits} />
      <ListGroup>
        <AnswersRow answers={report.answers} />
        {historyRow}
      </ListGroup>
      <View style={styles.smallPrint}>
        {[report.disclaimer, report.attribution, report.datasetVersion].map((text) => (
          <Text key={text} variant="caption" isSecondary>
            {text}
          </Text>
        ))}
      </View>
      <AdBanner placement="report" />
    </>
  );
}

const styles = StyleSheet.create({ smallPrint: { gap: 4, padding: 6 } });
