import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { TextField } from '../../../components/TextField';
import { parseWholeNumber } from '../../../geo/numberText';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { MAX_FLOORS, MIN_FLOORS } from '../../../risk/building';
import { useColors } from '../../../theme/useColors';
import { useBuildingField } from '../hooks/useBuildingField';

export function FloorsField(): ReactElement {
  const { t } = useTranslator();
  const colors = useColors();
  const { value, setValue, onBlur, errorMessage } = useBuildingField('floors');
  const floorCount = parseWholeNumber(value) ?? 0;

  return (
    <TextField
      label={t('terms.factor.FLOORS')}
      value={value}
      onChangeText={setValue}
      onBlur={onBlur}
      errorMessage={errorMessage}
      keyboardType="number-pad"
      style={styles.input}
      leading={
        <IconButton
          icon="minus"
          surface="none"
          color={colors.primary}
          label={t('form.floors.decrease')}
          isDisabled={floorCount <= MIN_FLOORS}
          onPress={() => setValue(String(Math.min(floorCount - 1, MAX_FLOORS)))}
        />
      }
      trailing={
        <IconButton
          icon="plus"
          surface="none"
          color={colors.primary}
          label={t('form.floors.increase')}
          isDisabled={floorCount >= MAX_FLOORS}
          onPress={() => setValue(String(floorCount + 1))}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ input: { textAlign: 'center', paddingHorizontal: 0 } });
