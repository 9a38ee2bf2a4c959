import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../i18n/TranslatorContext';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Notice } from './Notice';
import type { SheetProps } from './SheetFrame';
import { Text } from './Text';

interface ConfirmSheetProps extends Omit<SheetProps, 'isDismissible'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isBusy?: boolean;
  errorMessage?: string | null;
}

/** Asks before an action that discards something. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isBusy = false,
  errorMessage,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslator();
  return (
    <BottomSheet {...sheetProps} isDismissible={!isBusy}>
      <Text isSecondary>{message}</Text>
      {errorMessage ? <Notice kind="error" message={errorMessage} /> : null}
      <View style={styles.actions}>
        <Button variant="danger" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
        <Button
          variant="text"
          label={cancelLabel ?? t('common.cancel')}
          isDisabled={isBusy}
          onPress={sheetProps.onClose}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: 4, marginTop: 4 } });
