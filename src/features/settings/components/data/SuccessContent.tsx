import type { ReactElement, ReactNode } from 'react';

import { Button } from '../../../../components/Button';
import { Notice } from '../../../../components/Notice';
import { useAnnouncement } from '../../../../components/useAnnouncement';
import { useTranslator } from '../../../../i18n/TranslatorContext';

interface SuccessContentProps {
  message: string;
  onClose: () => void;
  children?: ReactNode;
}

export function SuccessContent({ message, onClose, children }: SuccessContentProps): ReactElement {
  const { t } = useTranslator();
  useAnnouncement(message);
  return (
    <>
      <Notice kind="success" message={message} />
      {children}
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );
}
