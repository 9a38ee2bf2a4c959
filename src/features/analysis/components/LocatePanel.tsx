import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useTranslator } from '../../../i18n/TranslatorContext';
import type { BuildingLocation } from '../../../risk/building';
import { getBottomMargin, getFloatingShadow, RADII } from '../../../theme/layout';
import { useColors } from '../../../theme/useColors';
import { getLocatePresentation, type RecoveryAction } from '../locatePresentation';
import { getUsableLocation, type LocateStatus } from '../locateStatus';
import { LocateSummary } from './LocateSummary';

const RECOVERY_LABEL_KEYS = {
  requestPermission: 'locate.allow',
  openSettings: 'locate.openSettings',
  restart: 'common.retry',
} as const;

interface LocatePanelProps extends Pick<ViewProps, 'onLayout'> {
  status: LocateStatus;
  onConfirm: (location: BuildingLocation) => void;
  onRecover: (action: RecoveryAction) => void;
  onEnterCoordinates: () => void;
}

export function LocatePanel({
  status,
  onConfirm,
  onRecover,
  onEnterCoordinates,
  onLayout,
}: LocatePanelProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const colors = useColors();
  const insets = useSafeAreaInsets();

  const presentation = getLocatePresentation(status, translator);
  const { message, warning, recoveryActions = [] } = presentation;
  useAnnouncement(presentation.announcement ?? presentation.title);

  const location = 'location' in status ? status.location : null;
  const usableLocation = getUsableLocation(status);
  const hasPin = status.kind === 'pin' || status.kind === 'initial';
  const recoveryButtons = recoveryActions.map((action) => ({
    label: t(RECOVERY_LABEL_KEYS[action]),
    onPress: () => onRecover(action),
  }));
  // With a warning, the recovery action belongs to the warning and the user can still continue.
  const isBlocked = recoveryButtons.length > 0 && !warning;

  return (
    <View
      onLayout={onLayout}
      style={[
        styles.panel,
        getFloatingShadow(colors.shadow),
        { backgroundColor: colors.card, paddingBottom: getBottomMargin(insets.bottom) },
      ]}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <LocateSummary presentation={presentation} location={location} />
        {message !== undefined && <Text>{message}</Text>}
        {warning && <Notice kind="warning" {...warning} action={recoveryButtons[0]} />}
        {!hasPin && (
          <Text isSecondary>
            {t(status.kind === 'accurate' ? 'locate.pinHint' : 'locate.pinAlternative')}
          </Text>
        )}
        <View style={styles.actions}>
          {isBlocked ? (
            recoveryButtons.map((button, index) => (
              <Button key={button.label} {...button} variant={index === 0 ? 'primary' : 'tonal'} />
            ))
          ) : (
            <Button
              label={t('locate.useLocation')}
              isDisabled={!usableLocation}
              onPress={() => usableLocation && onConfirm(usableLocation)}
            />
          )}
          <Button
            variant="text"
            isCompact
            label={t('locate.coordinates.title')}
            onPress={onEnterCoordinates}
          />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // Large text scrolls inside the panel, so that some of the map stays free for a long press.
  panel: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    maxHeight: '58%',
    borderTopStartRadius: RADII.card,
    borderTopEndRadius: RADII.card,
  },
  content: { paddingHorizontal: 20, paddingTop: 20, gap: 10 },
  actions: { paddingTop: 4, gap: 6 },
});
