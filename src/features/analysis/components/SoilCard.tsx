import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SelectionMark } from '../../../components/SelectionMark';
import { SoilDiagram } from '../../../components/SoilDiagram';
import { Text } from '../../../components/Text';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { ASSUMED_SOIL_CLASS, SOIL_CLASSES } from '../../../risk/building';
import { CONTROL_HEIGHT } from '../../../theme/layout';
import { useColors } from '../../../theme/useColors';
import { UNSURE_SOIL } from '../buildingForm';
import { useBuildingField } from '../hooks/useBuildingField';
import { OptionTile } from './OptionTile';
import { QuestionCard, type SectionProps } from './QuestionCard';
import { SelectionHint } from './SelectionHint';
import { SoilHelpSheet } from './SoilHelpSheet';

export function SoilCard({ ref }: SectionProps): ReactElement {
  const { t } = useTranslator();
  const { value, setValue, errorMessage } = useBuildingField('soil');
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const colors = useColors();
  const selectedLabelStyle = { backgroundColor: colors.primary, color: colors.onPrimary };
  const title = t('terms.factor.SOIL');
  const unsureLabel = t('form.soil.unsure', { soilClass: ASSUMED_SOIL_CLASS });

  return (
    <QuestionCard
      ref={ref}
      title={title}
      question={t('form.soil.question')}
      errorMessage={errorMessage}
      onHelpPress={() => setIsHelpVisible(true)}
    >
      <View role="radiogroup" aria-label={title} style={styles.options}>
        <View style={styles.classes}>
          {SOIL_CLASSES.map((soilClass) => (
            <OptionTile
              key={soilClass}
              label={soilClass}
              hint={t(`terms.soil.${soilClass}`)}
              isSelected={value === soilClass}
              onPress={() => setValue(soilClass)}
              style={styles.classTile}
            >
              <Text
                variant="rowTitle"
                isCentered
                maxFontSizeMultiplier={1.5}
                style={[styles.classLabel, value === soilClass && selectedLabelStyle]}
              >
                {soilClass}
              </Text>
              <SoilDiagram soilClass={soilClass} width={72} height={40} />
            </OptionTile>
          ))}
        </View>
        <OptionTile
          label={unsureLabel}
          isSelected={value === UNSURE_SOIL}
          onPress={() => setValue(UNSURE_SOIL)}
          style={styles.unsureTile}
        >
          <SelectionMark role="radio" isSelected={value === UNSURE_SOIL} />
          <Text weight="500" style={styles.unsureLabel}>
            {unsureLabel}
          </Text>
        </OptionTile>
      </View>
      {value !== null && value !== UNSURE_SOIL && (
        <SelectionHint
          title={`${value} · ${t(`terms.soil.${value}`)}`}
          text={t(`form.soil.hints.${value}`)}
        />
      )}
      <SoilHelpSheet isVisible={isHelpVisible} onClose={() => setIsHelpVisible(false)} />
    </QuestionCard>
  );
}

const styles = StyleSheet.create({
  options: { gap: 8 },
  classes: { flexDirection: 'row', gap: 6 },
  classTile: { flex: 1, overflow: 'hidden' },
  classLabel: { alignSelf: 'stretch', paddingVertical: 6 },
  unsureTile: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  unsureLabel: { flex: 1 },
});
