import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getBottomMargin } from '../theme/layout';
import { SHEET_PADDING, SheetFrame, type SheetProps } from './SheetFrame';

interface ListSheetProps<Item> extends SheetProps {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Stays above the list, such as a search field. */
  header?: ReactNode;
  emptyState?: ReactElement;
}

/** A full-height sheet with a virtualised list, for hundreds of rows or more. */
export function ListSheet<Item>({
  isVisible,
  items,
  getKey,
  renderItem,
  header,
  emptyState,
  ...frameProps
}: ListSheetProps<Item>): ReactElement | null {
  const insets = useSafeAreaInsets();
  if (!isVisible) return null;
  return (
    <SheetFrame {...frameProps} isFullHeight>
      {header && <View style={styles.header}>{header}</View>}
      <BottomSheetFlatList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }: { item: Item }) => renderItem(item)}
        ListEmptyComponent={emptyState}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: SHEET_PADDING,
          paddingBottom: getBottomMargin(insets.bottom),
        }}
      />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SHEET_PADDING, paddingBottom: 8, gap: 8 },
});
