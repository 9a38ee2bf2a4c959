import GorhomBottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useCallback, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslator } from '../i18n/TranslatorContext';
import { RADII } from '../theme/layout';
import { useColors } from '../theme/useColors';
import { IconButton } from './IconButton';
import { useSheetRegistration } from './SheetHost';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useBackHandler } from './useBackHandler';

export const SHEET_PADDING = 20;
const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const EXIT_ANIMATION = FadeOut.duration(150);

export interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** False while work is in progress that the user must not walk away from. */
  isDismissible?: boolean;
}

interface SheetFrameProps extends Omit<SheetProps, 'isVisible'> {
  isFullHeight: boolean;
  children: ReactNode;
}

/** The part of a sheet that does not depend on its content: backdrop, title and dismissal. */
export function SheetFrame({
  title,
  onClose,
  isDismissible = true,
  isFullHeight,
  children,
}: SheetFrameProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useSheetRegistration();
  useAnnouncement(title);
  useEffect(() => Keyboard.dismiss(), []);

  const dismiss = useCallback((): void => {
    if (isDismissible) onClose();
  }, [isDismissible, onClose]);
  useBackHandler(dismiss);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps): ReactElement => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={isDismissible ? 'close' : 'none'}
      />
    ),
    [isDismissible],
  );
  const renderHandle = useCallback(
    (): ReactElement => <SheetTitle title={title} onClose={isDismissible ? onClose : undefined} />,
    [title, isDismissible, onClose],
  );

  return (
    <Portal>
      <Animated.View exiting={EXIT_ANIMATION} onAccessibilityEscape={dismiss} style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View role="dialog" aria-modal aria-label={title} style={styles.fill}>
            <GorhomBottomSheet
              // An accessible container would hide its controls from VoiceOver.
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              topInset={insets.top + 12}
              enableDynamicSizing={!isFullHeight}
              snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
              enablePanDownToClose={isDismissible}
              onClose={onClose}
              backdropComponent={renderBackdrop}
              handleComponent={renderHandle}
              backgroundComponent={null}
              style={[styles.sheet, { backgroundColor: colors.card }]}
            >
              {children}
            </GorhomBottomSheet>
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

function SheetTitle({ title, onClose }: { title: string; onClose?: () => void }): ReactElement {
  const { t } = useTranslator();
  const colors = useColors();
  return (
    <View style={styles.handle}>
      <View style={[styles.indicator, { backgroundColor: colors.border }]} />
      <View style={styles.titleRow}>
        <Text variant="cardTitle" role="heading" style={styles.fill}>
          {title}
        </Text>
        {onClose && (
          <IconButton icon="close" surface="field" label={t('common.close')} onPress={onClose} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { borderTopStartRadius: RADII.card, borderTopEndRadius: RADII.card },
  handle: { paddingHorizontal: SHEET_PADDING, paddingVertical: 8, gap: 6 },
  indicator: { alignSelf: 'center', width: 40, height: 4, borderRadius: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 44 },
});
