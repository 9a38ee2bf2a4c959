import { Component, type ReactElement, type ReactNode } from 'react';

import { useTranslator } from '../i18n/TranslatorContext';
import { FailureScreen } from './FailureScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** After a render error, offers to mount `children` afresh. The store above it is kept. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onReset={() => this.setState({ hasError: false })} />;
  }
}

function CrashScreen({ onReset }: { onReset: () => void }): ReactElement {
  const { t } = useTranslator();
  return (
    <FailureScreen
      title={t('common.crash.title')}
      message={t('common.crash.body')}
      actionLabel={t('common.crash.action')}
      onAction={onReset}
    />
  );
}
