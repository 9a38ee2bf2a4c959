import { type ReactElement, useState } from 'react';

import { BottomSheet } from '../../../components/BottomSheet';
import { IrregularityDiagram } from '../../../components/IrregularityDiagram';
import { Notice } from '../../../components/Notice';
import { OptionRow } from '../../../components/OptionRow';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { IRREGULARITIES, type Irregularity } from '../../../risk/building';
import { toggleOption } from '../buildingForm';
import { useBuildingField } from '../hooks/useBuildingField';
import { Checklist } from './Checklist';
import { HelpTopic } from './HelpTopic';
import { PictureOptionRow } from './PictureOptionRow';
import { QuestionCard, type SectionProps } from './QuestionCard';

export function RegularityCard({ ref }: SectionProps): ReactElement {
  const { t } = useTranslator();
  const { value, setValue, errorMessage } = useBuildingField('irregularities');
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const title = t('terms.factor.REGULARITY');
  const isNoneSelected = value?.length === 0;

  function toggleIrregularity(irregularity: Irregularity): void {
    const irregularities = toggleOption(IRREGULARITIES, value ?? [], irregularity);
    setValue(irregularities.length > 0 ? irregularities : null);
  }

  return (
    <QuestionCard
      ref={ref}
      title={title}
      question={t('form.regularity.question')}
      errorMessage={errorMessage}
      onHelpPress={() => setIsHelpVisible(true)}
    >
      <Checklist>
        {IRREGULARITIES.map((irregularity) => (
          <PictureOptionRow
            key={irregularity}
            role="checkbox"
            label={t(`terms.irregularity.${irregularity}`)}
            description={t(`form.regularity.hints.${irregularity}`)}
            isSelected={value?.includes(irregularity) ?? false}
            onPress={() => toggleIrregularity(irregularity)}
            picture={<IrregularityDiagram irregularity={irregularity} width={76} height={72} />}
          />
        ))}
        <OptionRow
          role="checkbox"
          label={t('form.regularity.none')}
          isSelected={isNoneSelected}
          onPress={() => setValue(isNoneSelected ? null : [])}
        />
      </Checklist>

      <BottomSheet isVisible={isHelpVisible} title={title} onClose={() => setIsHelpVisible(false)}>
        <Notice
          kind="info"
          title={t('form.unsureTitle')}
          message={t('form.regularity.unsureHelp')}
        />
        {IRREGULARITIES.map((irregularity) => (
          <HelpTopic
            key={irregularity}
            picture={<IrregularityDiagram irregularity={irregularity} width={96} height={92} />}
            title={t(`terms.irregularity.${irregularity}`)}
            text={t(`form.regularity.hints.${irregularity}`)}
            note={t(`form.regularity.exclusions.${irregularity}`)}
          />
        ))}
      </BottomSheet>
    </QuestionCard>
  );
}
