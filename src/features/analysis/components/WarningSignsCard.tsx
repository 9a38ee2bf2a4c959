import type { ReactElement } from 'react';

import type { IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { OptionRow } from '../../../components/OptionRow';
import { useIsNarrow } from '../../../components/useIsNarrow';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { WARNING_SIGNS, type WarningSign } from '../../../risk/building';
import { toggleOption } from '../buildingForm';
import { useBuildingField } from '../hooks/useBuildingField';
import { Checklist } from './Checklist';
import { QuestionCard } from './QuestionCard';

const ICONS: Record<WarningSign, IconName> = {
  STRUCTURAL_CRACKS: 'image-broken-variant',
  ALTERED_STRUCTURE: 'hand-saw',
  TILT: 'angle-acute',
  CORROSION: 'water-alert-outline',
  PREVIOUS_DAMAGE: 'home-alert-outline',
  ADDED_FLOORS: 'home-plus-outline',
  POUNDING: 'home-group',
  STEEP_SLOPE: 'slope-uphill',
  UNSTABLE_GROUND: 'waves',
  ADVERSE_REPORT: 'clipboard-alert-outline',
};

export function WarningSignsCard(): ReactElement {
  const { t } = useTranslator();
  const isNarrow = useIsNarrow();
  const { value, setValue } = useBuildingField('warningSigns');
  return (
    <QuestionCard title={t('form.warningSigns.title')} question={t('form.warningSigns.question')}>
      <Checklist>
        {WARNING_SIGNS.map((warningSign) => (
          <OptionRow
            key={warningSign}
            role="checkbox"
            label={t(`terms.warningSign.${warningSign}`)}
            description={t(`form.warningSigns.hints.${warningSign}`)}
            isSelected={value.includes(warningSign)}
            onPress={() => setValue(toggleOption(WARNING_SIGNS, value, warningSign))}
            leading={!isNarrow && <IconTile icon={ICONS[warningSign]} tone="MODERATE" />}
          />
        ))}
      </Checklist>
    </QuestionCard>
  );
}
