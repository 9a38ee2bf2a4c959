import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { BottomSheet } from '../../../components/BottomSheet';
import { IconTile } from '../../../components/IconTile';
import { TextField } from '../../../components/TextField';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { useBuildingField } from '../hooks/useBuildingField';
import { CodeEraNote } from './CodeEraNote';
import { FloorsField } from './FloorsField';
import { HelpTopic } from './HelpTopic';
import { QuestionCard, type SectionProps } from './QuestionCard';
import { YearField } from './YearField';

/** Below this width at the normal text size, the year and the floors are stacked. */
const MIN_COLUMN_WIDTH = 140;

interface BasicsCardProps extends SectionProps {
  countryCode: string | null;
}

export function BasicsCard({ ref, countryCode }: BasicsCardProps): ReactElement {
  const { t } = useTranslator();
  const { fontScale } = useWindowDimensions();
  const name = useBuildingField('name');
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const columnStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_COLUMN_WIDTH * fontScale };

  return (
    <QuestionCard
      ref={ref}
      title={t('form.basics.title')}
      onHelpPress={() => setIsHelpVisible(true)}
    >
      <TextField
        label={t('form.name.label')}
        placeholder={t('form.name.placeholder')}
        value={name.value}
        onChangeText={name.setValue}
        onBlur={name.onBlur}
        errorMessage={name.errorMessage}
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => KeyboardController.setFocusTo('next')}
      />
      <View style={styles.columns}>
        <View style={columnStyle}>
          <YearField />
        </View>
        <View style={columnStyle}>
          <FloorsField />
        </View>
      </View>
      {countryCode !== null && <CodeEraNote countryCode={countryCode} />}

      <BottomSheet
        isVisible={isHelpVisible}
        title={t('form.basics.title')}
        onClose={() => setIsHelpVisible(false)}
      >
        <HelpTopic
          picture={<IconTile icon="calendar-search" size={44} />}
          title={t('form.year.helpTitle')}
          text={t('form.year.help')}
        />
        <HelpTopic
          picture={<IconTile icon="stairs" size={44} />}
          title={t('form.floors.helpTitle')}
          text={t('form.floors.help')}
        />
      </BottomSheet>
    </QuestionCard>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 } });
