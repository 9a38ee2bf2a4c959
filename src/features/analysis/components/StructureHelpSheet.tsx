import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '../../../components/BottomSheet';
import { Notice } from '../../../components/Notice';
import type { SheetProps } from '../../../components/SheetFrame';
import { StructureDiagram } from '../../../components/StructureDiagram';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { STRUCTURE_TYPES, type StructureType } from '../../../risk/building';
import { PictureOptionRow } from './PictureOptionRow';

interface StructureHelpSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  selectedType: StructureType | null;
  onSelect: (structureType: StructureType) => void;
}

export function StructureHelpSheet({
  selectedType,
  onSelect,
  ...sheetProps
}: StructureHelpSheetProps): ReactElement {
  const { t } = useTranslator();
  const title = t('terms.factor.STRUCTURE');
  return (
    <BottomSheet {...sheetProps} title={title}>
      <Notice kind="info" title={t('form.unsureTitle')} message={t('form.structure.unsureHelp')} />
      <View role="radiogroup" aria-label={title}>
        {STRUCTURE_TYPES.map((structureType) => (
          <PictureOptionRow
            key={structureType}
            label={t(`terms.structure.${structureType}`)}
            description={t(`form.structure.hints.${structureType}`)}
            isSelected={selectedType === structureType}
            onPress={() => onSelect(structureType)}
            picture={<StructureDiagram structureType={structureType} width={76} height={72} />}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
