import type { ReactElement } from 'react';

import { useTranslator } from '../i18n/TranslatorContext';
import { AdConsentOptions } from './AdConsentOptions';
import { BottomSheet } from './BottomSheet';

interface AdConsentSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function AdConsentSheet({ isVisible, onClose }: AdConsentSheetProps): ReactElement {
  const { t } = useTranslator();
  return (
    <BottomSheet isVisible={isVisible} title={t('ads.consent.title')} onClose={onClose}>
      <AdConsentOptions onSaved={onClose} />
    </BottomSheet>
  );
}
