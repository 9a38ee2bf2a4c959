import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { RADII } from '../theme/layout';
import { useColors } from '../theme/useColors';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const APPEARANCES = {
  info: { tone: 'PRIMARY', icon: 'information-outline' },
  neutral: { tone: 'NEUTRAL', icon: 'information-outline' },
  success: { tone: 'LOW', icon: 'check-circle-outline' },
  warning: { tone: 'MODERATE', icon: 'alert-outline' },
  error: { tone: 'VERY_HIGH', icon: 'alert-circle-outline' },
} as const satisfies Record<string, { tone: Tone; icon: IconName }>;

interface NoticeProps {
  /** An error is also announced. */
  kind: keyof typeof APPEARANCES;
  message: string;
  title?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Notice({
  kind,
  message,
  title,
  icon,
  action,
  children,
}: NoticeProps): ReactElement {
  const appearance = APPEARANCES[kind];
  const { text, tint } = useColors().tones[appearance.tone];
  const isError = kind === 'error';
  useAnnouncement(isError ? [title, message].filter(Boolean).join('\n') : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: tint }]}>
      <Icon name={icon ?? appearance.icon} color={text} />
      <View style={styles.content}>
        <View accessible role={isError ? 'alert' : undefined}>
          {title !== undefined && (
            <Text variant="rowTitle" color={text}>
              {title}
            </Text>
          )}
          <Text color={text}>{message}</Text>
        </View>
        {children}
        {action && <Button {...action} variant="card" isCompact style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 12, padding: 14, borderRadius: RADII.group },
  content: { flex: 1, gap: 8 },
  action: { alignSelf: 'flex-start', maxWidth: '100%' },
});
