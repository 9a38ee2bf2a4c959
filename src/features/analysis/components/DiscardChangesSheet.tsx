import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useTranslator } from '../../../i18n/TranslatorContext';

/** Asks before any navigation, gestures included, removes a screen that has unsaved changes. */
export function DiscardChangesSheet({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setPendingAction(data.action));

  function discardChanges(): void {
    setPendingAction(null);
    if (pendingAction) navigation.dispatch(pendingAction);
  }

  return (
    <ConfirmSheet
      isVisible={pendingAction !== null}
      title={t('form.discard.title')}
      message={t('form.discard.message')}
      confirmLabel={t('form.discard.confirm')}
      cancelLabel={t('form.discard.cancel')}
      onConfirm={discardChanges}
      onClose={() => setPendingAction(null)}
    />
  );
}
