import type { ReactElement } from 'react';

import { OptionRow } from '../../../components/OptionRow';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { WARNING_SIGNS } from '../../../risk/building';
import { toggleOption } from '../buildingForm';
import { useBuildingField } from '../hooks/useBuildingField';
import { Checklist } from './Checklist';
import { QuestionCard } from './QuestionCard';

export function WarningSignsCard(): ReactElement {
  const { t } = useTranslator();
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
          />
        ))}
      </Checklist>
    </QuestionCard>
  );
}
