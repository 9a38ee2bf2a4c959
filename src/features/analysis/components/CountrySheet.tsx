import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ListSheet } from '../../../components/ListSheet';
import { OptionRow } from '../../../components/OptionRow';
import { SheetSearchField } from '../../../components/SheetSearchField';
import { Text } from '../../../components/Text';
import { createSearch } from '../../../i18n/search';
import { useTranslator } from '../../../i18n/TranslatorContext';

interface CountrySheetProps {
  selectedCode: string | null;
  /** Listed first, most likely first. */
  candidateCodes: string[];
  onSelect: (countryCode: string) => void;
  onClose: () => void;
}

export function CountrySheet({
  selectedCode,
  candidateCodes,
  onSelect,
  onClose,
}: CountrySheetProps): ReactElement {
  const { t, getCountryCodes, getCountryName } = useTranslator();
  const [query, setQuery] = useState('');
  const searchCountries = useMemo(
    () => createSearch([...new Set([...candidateCodes, ...getCountryCodes()])], getCountryName),
    [candidateCodes, getCountryCodes, getCountryName],
  );

  return (
    <ListSheet
      isVisible
      title={t('form.country.label')}
      onClose={onClose}
      header={<SheetSearchField label={t('form.country.search')} onQueryChange={setQuery} />}
      items={searchCountries(query)}
      getKey={(code) => code}
      renderItem={(code) => (
        <OptionRow
          label={getCountryName(code)}
          description={candidateCodes.includes(code) ? t('form.country.likely') : undefined}
          isSelected={code === selectedCode}
          onPress={() => onSelect(code)}
        />
      )}
      emptyState={
        <Text isSecondary isCentered style={styles.emptyText}>
          {t('form.country.noMatch')}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({ emptyText: { paddingVertical: 32 } });
