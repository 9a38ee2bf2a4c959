import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/FieldError';
import { Text } from '../../../components/Text';
import { useTranslator } from '../../../i18n/TranslatorContext';

/** The props of a card that the form scrolls to. */
export interface SectionProps {
  ref?: Ref<View>;
}

interface QuestionCardProps extends SectionProps {
  title: string;
  question?: string;
  errorMessage?: string;
  onHelpPress?: () => void;
  children: ReactNode;
}

export function QuestionCard({
  ref,
  title,
  question,
  errorMessage,
  onHelpPress,
  children,
}: QuestionCardProps): ReactElement {
  const { t } = useTranslator();
  return (
    <View ref={ref}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <View style={styles.titleRow}>
            <Text variant="cardTitle" role="heading" style={styles.title}>
              {title}
            </Text>
            {onHelpPress && (
              <Button
                variant="text"
                isCompact
                icon="help-circle-outline"
                label={t('common.help')}
                accessibilityLabel={t('form.helpLabel', { topic: title })}
                onPress={onHelpPress}
                style={styles.helpButton}
              />
            )}
          </View>
          {question !== undefined && <Text isSecondary>{question}</Text>}
        </View>
        {errorMessage !== undefined && <FieldError message={errorMessage} />}
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 16, gap: 12 },
  header: { gap: 4 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  title: { flexGrow: 1, flexShrink: 1, fontSize: 18 },
  // The touch target extends into the card's padding, so that the label aligns with the content.
  helpButton: { marginVertical: -8, marginHorizontal: -10, paddingHorizontal: 10 },
});
