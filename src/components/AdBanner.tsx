import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { useTranslator } from '../i18n/TranslatorContext';
import { useServices } from '../services/ServicesContext';
import type { AdPlacement } from '../services/types';
import { useIsOnline } from '../services/useIsOnline';
import { useAppSelector } from '../store/hooks';
import { selectSettings } from '../store/settings';
import { AdConsentOptions } from './AdConsentOptions';
import { Card } from './Card';

interface AdBannerProps {
  placement: AdPlacement;
}

/** Going offline unmounts this component, so a failed load is retried with the next connection. */
function Ad({ placement, isPersonalized }: AdBannerProps & { isPersonalized: boolean }): ReactNode {
  const { adSlot } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const request = useMemo(
    () => ({ isPersonalized, onFailed: () => setHasFailed(true) }),
    [isPersonalized],
  );
  return hasFailed ? null : adSlot.show(placement, request);
}

/** Asks for consent in place of the first ad. It takes no space offline or after a failed load. */
export function AdBanner({ placement }: AdBannerProps): ReactElement | null {
  const { t } = useTranslator();
  const isOnline = useIsOnline();
  const { adConsent } = useAppSelector(selectSettings);

  if (!isOnline) return null;
  if (adConsent === null) {
    return (
      <Card title={t('ads.consent.title')}>
        <AdConsentOptions />
      </Card>
    );
  }
  return <Ad placement={placement} isPersonalized={adConsent} />;
}
