import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getBottomMargin } from '../theme/layout';
import { SHEET_PADDING, SheetFrame, type SheetProps } from './SheetFrame';

interface BottomSheetProps extends SheetProps {
  /** Rendered in a portal: the app's contexts reach it, but not those that a screen provides. */
  children: ReactNode;
}

/** A sheet as tall as its content, which scrolls when it must and rises above the keyboard. */
export function BottomSheet({
  isVisible,
  children,
  ...frameProps
}: BottomSheetProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  if (!isVisible) return null;
  return (
    <SheetFrame {...frameProps} isFullHeight={false}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={[styles.content, { paddingBottom: getBottomMargin(insets.bottom) + 4 }]}>
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SHEET_PADDING, paddingTop: 4, gap: 14 },
});
