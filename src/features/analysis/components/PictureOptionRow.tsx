import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionRow } from '../../../components/OptionRow';
import { useIsPictureStacked } from '../hooks/useIsPictureStacked';

interface PictureOptionRowProps extends Omit<ComponentProps<typeof OptionRow>, 'leading'> {
  picture: ReactNode;
}

export function PictureOptionRow({ picture, ...rowProps }: PictureOptionRowProps): ReactElement {
  const isStacked = useIsPictureStacked();
  return (
    <>
      {isStacked && <View style={styles.stackedPicture}>{picture}</View>}
      <OptionRow {...rowProps} leading={!isStacked && picture} />
    </>
  );
}

const styles = StyleSheet.create({ stackedPicture: { paddingHorizontal: 12, paddingTop: 12 } });
