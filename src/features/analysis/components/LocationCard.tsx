import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/FieldError';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import type { CountryResolution } from '../../../datasets/types';
import { useTranslator } from '../../../i18n/TranslatorContext';
import type { BuildingLocation } from '../../../risk/building';
import { useBuildingField } from '../hooks/useBuildingField';
import { CountrySheet } from './CountrySheet';
import type { SectionProps } from './QuestionCard';

interface LocationCardProps extends SectionProps {
  location: BuildingLocation;
  countryCode: string | null;
  resolution: CountryResolution | null;
  isResolving: boolean;
}

export function LocationCard({
  ref,
  location,
  countryCode,
  resolution,
  isResolving,
}: LocationCardProps): ReactElement {
  const { t, formatCoordinates, getCountryName } = useTranslator();
  const navigation = useNavigation();
  const { setValue, errorMessage } = useBuildingField('countryCode');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const placeholder = t(isResolving ? 'common.loading' : 'form.country.choose');

  return (
    <View ref={ref}>
      <Card style={styles.card}>
        <ListRow
          icon="map-marker-outline"
          title={t('form.location.label')}
          value={formatCoordinates(location)}
          onPress={() => navigation.navigate('Locate', { initialLocation: location })}
        />
        <Divider style={styles.divider} />
        <ListRow
          icon="earth"
          title={t('form.country.label')}
          value={countryCode ? getCountryName(countryCode) : placeholder}
          onPress={() => setIsSheetVisible(true)}
        />
        {countryCode === null && (resolution || errorMessage) && (
          <View style={styles.messages}>
            {errorMessage !== undefined && <FieldError message={errorMessage} />}
            {resolution && <Notice kind="info" message={t('form.country.unresolved')} />}
          </View>
        )}
      </Card>
      {isSheetVisible && (
        <CountrySheet
          selectedCode={countryCode}
          candidateCodes={resolution?.candidates ?? []}
          onSelect={(code) => {
            setValue(code);
            setIsSheetVisible(false);
          }}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  divider: { marginStart: 64 },
  messages: { paddingHorizontal: 16, paddingBottom: 16, gap: 10 },
});
