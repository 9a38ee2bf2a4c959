import type { ReactElement } from 'react';

import { useTranslator } from '../i18n/TranslatorContext';
import type { ReferralLevel } from '../risk/assessment';
import { Pill } from './Pill';

/** Accompanies a score wherever it appears, because a low score does not cancel a referral. */
export function ReferralMark({ level }: { level: ReferralLevel }): ReactElement {
  const { t } = useTranslator();
  const isUrgent = level === 'URGENT';
  return (
    <Pill
      isSmall
      label={t(`terms.referral.${level}`)}
      icon={isUrgent ? 'alert-octagon' : 'alert-outline'}
      tone={isUrgent ? 'VERY_HIGH' : 'HIGH'}
    />
  );
}
