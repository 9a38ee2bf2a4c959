import type { ReactElement } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { useAnnouncement } from './useAnnouncement';

interface FailureScreenProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** Replaces the whole app, so it depends on no navigator. */
export function FailureScreen({
  title,
  message,
  actionLabel,
  onAction,
}: FailureScreenProps): ReactElement {
  useAnnouncement(title);
  return (
    <Screen>
      <EmptyState icon="alert-circle-outline" tone="VERY_HIGH" title={title} message={message}>
        <Button label={actionLabel} onPress={onAction} />
      </EmptyState>
    </Screen>
  );
}
