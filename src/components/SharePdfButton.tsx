import type { ReactElement } from 'react';

import { useTranslator } from '../i18n/TranslatorContext';
import type { Assessment } from '../risk/assessment';
import { Button } from './Button';

export function SharePdfButton(_props: { assessments: Assessment[] }): ReactElement {
  const { t } = useTranslator();
  return <Button label={t('pdf.share')} onPress={() => undefined} />;
}
