import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFloatingShadow, RADII } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';

interface MapButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

const MAP_BUTTON_SIZE = 48;

export function MapButton(props: MapButtonProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.square, getFloatingShadow(colors.shadow)]}>
      <IconButton {...props} style={styles.square} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { width: MAP_BUTTON_SIZE, height: MAP_BUTTON_SIZE, borderRadius: RADII.control },
});
