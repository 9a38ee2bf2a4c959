import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { version } from '../../../../package.json';
import { Card } from '../../../components/Card';
import { DisclaimerCard } from '../../../components/DisclaimerCard';
import { InfoCard } from '../../../components/InfoCard';
import { Logo } from '../../../components/Logo';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { buildCredits } from '../../../reporting/credits';
import { useServices } from '../../../services/ServicesContext';
import { CreditRow } from '../components/CreditRow';

export function AboutScreen(): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const { datasetAssets } = useServices();
  return (
    <Screen header={<ScreenHeader title={t('about.title')} />}>
      <Card style={styles.identity}>
        <Logo size={72} />
        <Text variant="title">{t('common.appName')}</Text>
        <Text isSecondary isCentered>
          {t('about.version', { version })}
        </Text>
        <Text variant="caption" isSecondary isCentered>
          {t('about.datasetVersion', { version: datasetAssets.version })}
        </Text>
      </Card>
      <DisclaimerCard />
      <InfoCard
        icon="shield-lock-outline"
        tone="LOW"
        title={t('about.privacy.title')}
        message={t('about.privacy.body')}
      />
      <InfoCard
        icon="text-box-outline"
        title={t('about.modelWritten.title')}
        message={t('about.modelWritten.body')}
      />
      <Card title={t('about.sources')}>
        {buildCredits(translator).map((credit, index) => (
          <Fragment key={credit.source}>
            {index > 0 && <Divider />}
            <CreditRow {...credit} />
          </Fragment>
        ))}
      </Card>
      <Card title={t('about.otherCredits')}>
        <CreditRow
          title={t('about.typeface')}
          source="Jost, The Jost Project Authors"
          license={{ name: 'SIL OFL 1.1', url: 'https://openfontlicense.org' }}
        />
        <Divider />
        <CreditRow
          title={t('about.icons')}
          source="Material Design Icons, Pictogrammers"
          license={{ name: 'Apache 2.0', url: 'https://www.apache.org/licenses/LICENSE-2.0' }}
        />
        <Divider />
        <CreditRow
          title={t('about.countryNames')}
          source="Unicode CLDR"
          license={{ name: 'Unicode License v3', url: 'https://www.unicode.org/license.txt' }}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 4, paddingVertical: 24 },
});
