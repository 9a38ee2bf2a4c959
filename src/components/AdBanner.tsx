import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslator } from '../i18n/TranslatorContext';
import { useServices } from '../services/ServicesContext';
import type { AdPlacement } from '../services/types';
import { useIsOnline } from '../services/useIsOnline';
import { useAppSelector } from '../store/hooks';
import { selectSettings } from '../store/settings';
import { RADII } from '../theme/layout';
import { AdConsentSheet } from './AdConsentSheet';
import { Card } from './Card';
import { ListRow } from './ListRow';

interface AdBannerProps {
  placement: AdPlacement;
}

function ConsentPrompt(): ReactElement {
  const { t } = useTranslator();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Card style={styles.prompt}>
        <ListRow
          icon="shield-account-outline"
          title={t('ads.consent.prompt')}
          description={t('ads.consent.promptHint')}
          onPress={() => setIsSheetVisible(true)}
        />
      </Card>
      <AdConsentSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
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

/** Renders nothing, and so takes no space, while offline or after a failed load. */
export function AdBanner({ placement }: AdBannerProps): ReactElement | null {
  const isOnline = useIsOnline();
  const { adConsent } = useAppSelector(selectSettings);

  if (!isOnline) return null;
  if (adConsent === null) return <ConsentPrompt />;
  return <Ad placement={placement} isPersonalized={adConsent} />;
}

const styles = StyleSheet.create({
  prompt: { padding: 0, borderRadius: RADII.group, overflow: 'hidden' },
});
