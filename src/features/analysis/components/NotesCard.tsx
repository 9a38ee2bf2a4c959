import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextField } from '../../../components/TextField';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { useBuildingField } from '../hooks/useBuildingField';
import { QuestionCard, type SectionProps } from './QuestionCard';

export function NotesCard({ ref }: SectionProps): ReactElement {
  const { t } = useTranslator();
  const { value, setValue, onBlur, errorMessage } = useBuildingField('notes');
  return (
    <QuestionCard ref={ref} title={t('form.notes.label')}>
      <TextField
        label={t('form.notes.label')}
        isLabelHidden
        placeholder={t('form.notes.placeholder')}
        value={value}
        onChangeText={setValue}
        onBlur={onBlur}
        errorMessage={errorMessage}
        multiline
        style={styles.input}
      />
    </QuestionCard>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 88, textAlignVertical: 'top' } });
