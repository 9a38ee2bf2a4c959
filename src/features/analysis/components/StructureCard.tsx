import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { SelectionMark } from '../../../components/SelectionMark';
import { StructureDiagram } from '../../../components/StructureDiagram';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { STRUCTURE_TYPES } from '../../../risk/building';
import { RADII } from '../../../theme/layout';
import { useColors } from '../../../theme/useColors';
import { useBuildingField } from '../hooks/useBuildingField';
import { OptionTile } from './OptionTile';
import { QuestionCard, type SectionProps } from './QuestionCard';
import { SelectionHint } from './SelectionHint';
import { StructureHelpSheet } from './StructureHelpSheet';

const MAX_COLUMN_COUNT = 3;
const GRID_MARGINS = 56;
const TILE_MARGINS = 18;
/** The average width of a letter in a tile's label, at the normal text size. */
const LETTER_WIDTH = 7.4;

/** Returns as many columns as leave the longest word unbroken, in German or with large text too. */
function useColumnCount(labels: string[]): number {
  const { width, fontScale } = useWindowDimensions();
  const letterCounts = labels.flatMap((label) => label.split(/[ -]/)).map((word) => word.length);
  const minTileWidth = Math.max(...letterCounts) * LETTER_WIDTH * fontScale + TILE_MARGINS;
  const fittingCount = Math.floor((width - GRID_MARGINS) / minTileWidth);
  return Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingCount));
}

export function StructureCard({ ref }: SectionProps): ReactElement {
  const { t } = useTranslator();
  const colors = useColors();
  const { value, setValue, errorMessage } = useBuildingField('structureType');
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const columnCount = useColumnCount(STRUCTURE_TYPES.map((type) => t(`terms.structure.${type}`)));
  const cellStyle = [styles.cell, { width: `${100 / columnCount}%` as const }];
  const title = t('terms.factor.STRUCTURE');

  return (
    <QuestionCard
      ref={ref}
      title={title}
      question={t('form.structure.question')}
      errorMessage={errorMessage}
      onHelpPress={() => setIsHelpVisible(true)}
    >
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {STRUCTURE_TYPES.map((structureType) => (
          <View key={structureType} style={cellStyle}>
            <OptionTile
              label={t(`terms.structure.${structureType}`)}
              hint={t(`form.structure.hints.${structureType}`)}
              isSelected={value === structureType}
              onPress={() => setValue(structureType)}
              style={styles.tile}
            >
              <StructureDiagram structureType={structureType} width={80} height={72} />
              <Text variant="caption" weight="500" isCentered>
                {t(`terms.structure.${structureType}`)}
              </Text>
              <View style={styles.mark}>
                <SelectionMark role="radio" isSelected={value === structureType} />
              </View>
            </OptionTile>
          </View>
        ))}
        <View style={[cellStyle, styles.fill]}>
          <Touchable
            aria-label={t('form.structure.unsure')}
            onPress={() => setIsHelpVisible(true)}
            style={[styles.unsureButton, { backgroundColor: colors.field }]}
          >
            <Icon name="home-search-outline" size={28} color={colors.primary} />
            <Text variant="label" isCentered>
              {t('form.structure.unsure')}
            </Text>
          </Touchable>
        </View>
      </View>
      {value !== null && (
        <SelectionHint
          title={t(`terms.structure.${value}`)}
          text={t(`form.structure.hints.${value}`)}
        />
      )}
      <StructureHelpSheet
        isVisible={isHelpVisible}
        selectedType={value}
        onSelect={(structureType) => {
          setValue(structureType);
          setIsHelpVisible(false);
        }}
        onClose={() => setIsHelpVisible(false)}
      />
    </QuestionCard>
  );
}

const CELL_PADDING = 4;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  fill: { flexGrow: 1 },
  tile: { flexGrow: 1, gap: 4, paddingHorizontal: 3, paddingTop: 14, paddingBottom: 8 },
  unsureButton: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 8,
    borderRadius: RADII.control,
  },
  mark: { position: 'absolute', top: 3, end: 3 },
});
