import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { AdConsentSheet } from '../../../components/AdConsentSheet';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { LanguageSheet } from '../../../components/LanguageSheet';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TabTitle } from '../../../components/TabTitle';
import { useSettingsUpdate } from '../../../components/useSettingsUpdate';
import { DISTANCE_UNITS, LANGUAGE_ENDONYMS } from '../../../i18n/languages';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { COLOR_SCHEMES } from '../../../storage/settings';
import { useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/settings';
import { DataSection } from '../components/DataSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const settings = useAppSelector(selectSettings);
  const { saveSettings, errorMessage } = useSettingsUpdate();
  const [openSheet, setOpenSheet] = useState<'language' | 'appearance' | 'ads' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const adChoice = settings.adConsent ? 'on' : 'off';

  return (
    <Screen hasTabBar header={<TabTitle title={t('common.tab.Settings')} />}>
      {errorMessage && <Notice kind="error" message={errorMessage} />}
      <ListGroup title={t('settings.general')}>
        <ListRow
          icon="translate"
          title={t('settings.language')}
          value={LANGUAGE_ENDONYMS[settings.language]}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow icon="ruler" tone="LOW" title={t('settings.units.title')}>
          <SegmentedControl
            label={t('settings.units.title')}
            options={DISTANCE_UNITS.map((value) => ({
              value,
              label: t(`settings.units.${value}`),
            }))}
            value={settings.units}
            onChange={(units) => void saveSettings({ units })}
          />
        </ListRow>
        <ListRow
          icon="theme-light-dark"
          tone="MODERATE"
          title={t('settings.appearance.title')}
          value={t(`settings.appearance.${settings.colorScheme}`)}
          onPress={() => setOpenSheet('appearance')}
        />
      </ListGroup>
      <ListGroup title={t('settings.privacy')}>
        <ListRow
          icon="shield-account-outline"
          tone="HIGH"
          title={t('ads.consent.title')}
          value={t(`settings.ads.${settings.adConsent === null ? 'unset' : adChoice}`)}
          onPress={() => setOpenSheet('ads')}
        />
      </ListGroup>
      <DataSection />
      <ListGroup title={t('settings.about')}>
        <ListRow
          icon="calculator-variant-outline"
          tone="LOW"
          title={t('method.title')}
          onPress={() => navigation.navigate('ScoreMethod')}
        />
        <ListRow
          icon="information-outline"
          tone="MODERATE"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>

      <LanguageSheet
        isVisible={openSheet === 'language'}
        onClose={closeSheet}
        onChange={(language) => void saveSettings({ language })}
      />
      <ChoiceSheet
        isVisible={openSheet === 'appearance'}
        title={t('settings.appearance.title')}
        options={COLOR_SCHEMES.map((value) => ({
          value,
          label: t(`settings.appearance.${value}`),
        }))}
        value={settings.colorScheme}
        onClose={closeSheet}
        onChange={(colorScheme) => void saveSettings({ colorScheme })}
      />
      <AdConsentSheet isVisible={openSheet === 'ads'} onClose={closeSheet} />
    </Screen>
  );
}
