import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '../../../components/Text';
import { RADII } from '../../../theme/layout';
import { useColors } from '../../../theme/useColors';

/** The width that a row needs at the default text size; the tiles share it. */
const MIN_ROW_WIDTH = 228;

interface StatTilesProps {
  tiles: { value: string; captions: string[] }[];
}

/** A row of figures, which wraps where they do not fit side by side. */
export function StatTiles({ tiles }: StatTilesProps): ReactElement {
  const colors = useColors();
  const flexBasis = (MIN_ROW_WIDTH / Math.max(tiles.length, 2)) * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {tiles.map(({ value, captions }, index) => (
        <View
          key={index}
          accessible
          style={[styles.tile, { flexBasis, backgroundColor: colors.field }]}
        >
          <Text variant="cardTitle" isCentered>
            {value}
          </Text>
          {captions.map((caption) => (
            <Text key={caption} variant="caption" isSecondary isCentered>
              {caption}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    padding: 8,
    paddingVertical: 10,
    borderRadius: RADII.control,
  },
});
