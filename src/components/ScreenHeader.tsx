import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../i18n/TranslatorContext';
import { GUTTER } from '../theme/layout';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Buttons at the end of the row. */
  children?: ReactNode;
}

/** The header of a stack screen, with its back button. */
export function ScreenHeader({ title, subtitle, children }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
      <View style={styles.titles}>
        <Text
          variant="rowTitle"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" isSecondary maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 6,
    paddingBottom: 10,
  },
  titles: { flex: 1, marginStart: 4 },
  title: { fontSize: 18, lineHeight: 24 },
});
