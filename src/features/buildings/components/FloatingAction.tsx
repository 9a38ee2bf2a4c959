import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../../components/Button';
import { getFloatingShadow, getTabBarClearance, RADII } from '../../../theme/layout';
import { useColors } from '../../../theme/useColors';

/** The screen's main button, floating above the tab bar. */
export function FloatingAction(props: ComponentProps<typeof Button>): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.anchor,
        getFloatingShadow(colors.shadow),
        { bottom: getTabBarClearance(insets.bottom) },
      ]}
    >
      <Button {...props} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', end: 24, maxWidth: '85%', borderRadius: RADII.group },
  button: { borderRadius: RADII.group },
});
