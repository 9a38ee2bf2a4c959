import type { ReactElement } from 'react';

import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import type { CodeSection } from '../../../reporting/reportTypes';
import { CodeTimelineBar } from './CodeTimelineBar';

export function CodeCard({ code }: { code: CodeSection }): ReactElement {
  return (
    <Card title={code.title}>
      {code.timeline && <CodeTimelineBar timeline={code.timeline} />}
      <Text>{code.summary}</Text>
      {code.notes.map((note) => (
        <Text key={note} variant="caption" isSecondary>
          {note}
        </Text>
      ))}
    </Card>
  );
}
