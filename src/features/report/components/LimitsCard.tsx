import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useTranslator } from '../../../i18n/TranslatorContext';
import type { TextSection } from '../../../reporting/reportTypes';

export function LimitsCard({ limits }: { limits: TextSection }): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  return (
    <Card title={limits.title}>
      {limits.paragraphs.map((paragraph) => (
        <Text key={paragraph} isSecondary>
          {paragraph}
        </Text>
      ))}
      <Button
        variant="tonal"
        label={t('method.title')}
        onPress={() => navigation.navigate('ScoreMethod')}
      />
    </Card>
  );
}
