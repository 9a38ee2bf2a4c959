import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { getCodeMilestones } from '../../../datasets/codeTimelines';
import type { Translator } from '../../../i18n/translator';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { findCodeMilestone, findRecentLevelChange } from '../../../risk/codeEra';
import { useServices } from '../../../services/ServicesContext';
import { useColors } from '../../../theme/useColors';
import { type BuildingFormValues, createYearSchema } from '../buildingForm';

function describeCodeEra(countryCode: string, year: number, { t }: Translator): string[] {
  const milestones = getCodeMilestones(countryCode) ?? [];
  const milestone = findCodeMilestone(milestones, year);
  if (!milestone) return [t('form.codeEra.unavailable')];

  const era = t(`form.codeEra.${milestone.level}`, { year: milestone.year });
  return findRecentLevelChange(milestones, year) ? [era, t('form.codeEra.transition')] : [era];
}

/** Names the seismic code of the typed year, once that year is valid. */
export function CodeEraNote({ countryCode }: { countryCode: string }): ReactElement | null {
  const translator = useTranslator();
  const colors = useColors();
  const currentYear = useServices().getCurrentDate().getFullYear();
  const yearText = useWatch<BuildingFormValues, 'constructionYear'>({ name: 'constructionYear' });

  const year = createYearSchema(translator, currentYear).safeParse(yearText).data;
  const lines = year === undefined ? [] : describeCodeEra(countryCode, year, translator);
  useAnnouncement(lines.join('\n'));
  if (lines.length === 0) return null;

  return (
    <View accessible style={styles.row}>
      <Icon name="book-check-outline" size={20} color={colors.secondaryText} />
      <View style={styles.lines}>
        {lines.map((line) => (
          <Text key={line} variant="label" weight="400" isSecondary>
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 8 }, lines: { flex: 1 } });
