import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../i18n/TranslatorContext';
import { useColors } from '../theme/useColors';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

/** A shorter list is shown without a search field. */
export const MIN_SEARCHABLE_COUNT = 8;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  surface?: 'field' | 'card';
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslator();
  const colors = useColors();
  return (
    <TextField
      {...props}
      isLabelHidden
      role="searchbox"
      placeholder={props.label}
      autoCorrect={false}
      returnKeyType="search"
      leading={
        <View style={styles.icon}>
          <Icon name="magnify" color={colors.secondaryText} />
        </View>
      }
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            surface="none"
            color={colors.secondaryText}
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ icon: { marginStart: 12, marginEnd: -4 } });
