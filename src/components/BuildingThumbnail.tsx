import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BuildingInput } from '../risk/building';
import { RADII } from '../theme/layout';
import { useColors } from '../theme/useColors';
import { BuildingDiagram } from './BuildingDiagram';

interface BuildingThumbnailProps {
  building: BuildingInput;
  size: number;
}

export function BuildingThumbnail({ building, size }: BuildingThumbnailProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.frame, { backgroundColor: colors.tones.PRIMARY.tint }]}>
      <BuildingDiagram
        variant="thumbnail"
        floors={building.floors}
        structureType={building.structureType}
        irregularities={building.irregularities}
        soilClass={building.soilClass}
        width={size}
        height={size}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: RADII.group, overflow: 'hidden' } });
