import type { ReactElement } from 'react';

import { useTranslator } from '../i18n/TranslatorContext';
import { InfoCard } from './InfoCard';

export function DisclaimerCard(): ReactElement {
  const { t } = useTranslator();
  return (
    <InfoCard
      icon="information-outline"
      tone="MODERATE"
      title={t('common.disclaimerTitle')}
      message={t('common.disclaimer')}
    />
  );
}
