import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { isolateLtrText } from '../../../i18n/bidi';
import { useTranslator } from '../../../i18n/TranslatorContext';
import type { License } from '../../../reporting/credits';
import { MIN_TARGET_SIZE } from '../../../theme/layout';
import { useColors } from '../../../theme/useColors';

/** Lets a long DOI wrap at its slash. */
const ZERO_WIDTH_SPACE = '\u200b';

interface CreditRowProps {
  title: string;
  source: string;
  note?: string;
  license: License | null;
}

export function CreditRow({ title, source, note, license }: CreditRowProps): ReactElement {
  const { t } = useTranslator();
  const colors = useColors();
  return (
    <View style={styles.row}>
      <Text variant="rowTitle">{title}</Text>
      <Text maxFontSizeMultiplier={1.5}>
        {isolateLtrText(source.replaceAll('/', `/${ZERO_WIDTH_SPACE}`))}
      </Text>
      {note !== undefined && (
        <Text variant="caption" isSecondary>
          {note}
        </Text>
      )}
      {license && (
        <Touchable
          role="link"
          aria-label={t('about.openLink', { license: license.name })}
          onPress={() => void Linking.openURL(license.url)}
          style={styles.link}
        >
          <Text variant="label" color={colors.primary} style={styles.linkLabel}>
            {license.name}
          </Text>
          <Icon name="open-in-new" size={16} color={colors.primary} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2 },
  link: {
    alignSelf: 'flex-start',
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    marginTop: -6,
    marginBottom: -10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  linkLabel: { flexShrink: 1 },
});
