import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import type { Coordinates } from '../../../geo/types';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { useDatasets } from '../../../store/useDatasets';
import { RADII } from '../../../theme/layout';
import { useColors } from '../../../theme/useColors';
import { useCountryResolution } from '../hooks/useCountryResolution';
import type { LocatePresentation } from '../locatePresentation';

const TILE_SIZE = 44;

interface LocateSummaryProps {
  presentation: LocatePresentation;
  location: Coordinates | null;
}

export function LocateSummary({ presentation, location }: LocateSummaryProps): ReactElement {
  const { formatCoordinates, getCountryName } = useTranslator();
  const { icon, tone, title } = presentation;
  const { text, tint } = useColors().tones[tone];
  // Starts the dataset load, so that it is done by the time the form has been filled in.
  const countryCode = useCountryResolution(useDatasets(), location)?.countryCode;

  return (
    <View accessible style={styles.row}>
      {icon ? (
        <IconTile icon={icon} tone={tone} size={TILE_SIZE} />
      ) : (
        <View aria-hidden style={[styles.spinnerTile, { backgroundColor: tint }]}>
          <ActivityIndicator size={20} color={text} />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="rowTitle" maxFontSizeMultiplier={1.4} style={styles.title}>
          {title}
        </Text>
        {location && (
          <Text variant="label" weight="400" isSecondary maxFontSizeMultiplier={1.4}>
            {[formatCoordinates(location), countryCode && getCountryName(countryCode)]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  spinnerTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: RADII.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1 },
  title: { fontSize: 18, lineHeight: 24 },
});
