import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../i18n/TranslatorContext';
import { sharePdf } from '../reporting/pdf/sharePdf';
import type { Assessment } from '../risk/assessment';
import { useServices } from '../services/ServicesContext';
import { loadDatasets } from '../store/datasets';
import { useAppDispatch } from '../store/hooks';
import { Button } from './Button';
import { Notice } from './Notice';

interface SharePdfButtonProps {
  /** One for a report, or two to four for a comparison. */
  assessments: Assessment[];
}

export function SharePdfButton({ assessments }: SharePdfButtonProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const services = useServices();
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');
  // A second tap can arrive before the render that disables the button.
  const isSharingRef = useRef(false);

  async function handlePress(): Promise<void> {
    if (isSharingRef.current) return;
    isSharingRef.current = true;
    setStatus('busy');
    try {
      await sharePdf(
        { assessments, translator, loadDatasets: () => dispatch(loadDatasets()) },
        services,
      );
      setStatus('idle');
    } catch {
      setStatus('failed');
    } finally {
      isSharingRef.current = false;
    }
  }

  const labels = { idle: t('pdf.share'), busy: t('pdf.creating'), failed: t('common.retry') };
  return (
    <View style={styles.container}>
      {status === 'failed' && (
        <Notice kind="error" title={t('pdf.failed.title')} message={t('pdf.failed.body')} />
      )}
      <Button
        label={labels[status]}
        icon={status === 'failed' ? 'refresh' : 'export-variant'}
        isBusy={status === 'busy'}
        onPress={handlePress}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 8 } });
