import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../theme/layout';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { useFloatingStyle } from './useFloatingStyle';

interface MapButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

const MAP_BUTTON_SIZE = 48;

export function MapButton(props: MapButtonProps): ReactElement {
  const floatingStyle = useFloatingStyle();
  return (
    <View style={[styles.square, styles.frame, floatingStyle]}>
      <IconButton {...props} surface="none" style={styles.square} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { width: MAP_BUTTON_SIZE, height: MAP_BUTTON_SIZE, borderRadius: RADII.control },
  frame: { alignItems: 'center', justifyContent: 'center' },
});
