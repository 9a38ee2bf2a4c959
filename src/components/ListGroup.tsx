import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { useTranslator } from '../i18n/TranslatorContext';
import { RADII } from '../theme/layout';
import { useColors } from '../theme/useColors';
import { Text } from './Text';
import { useIsNarrow } from './useIsNarrow';

interface ListGroupProps {
  title?: string;
  /** `ListRow` elements; a divider separates each from the next. */
  children: ReactNode;
}

export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  const { toUpperCase } = useTranslator();
  const colors = useColors();
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text
          variant="caption"
          weight="600"
          isSecondary
          role="heading"
          aria-label={title}
          style={styles.title}
        >
          {toUpperCase(title)}
        </Text>
      )}
      <View style={[styles.card, { backgroundColor: colors.card }]}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider style={{ marginStart: isNarrow ? 16 : 64 }} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8, marginTop: 6 },
  title: { marginHorizontal: 4 },
  card: { borderRadius: RADII.group, overflow: 'hidden' },
});
