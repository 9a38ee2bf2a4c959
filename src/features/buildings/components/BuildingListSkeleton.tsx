import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Skeleton } from '../../../components/Skeleton';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { CARD_GAP, RADII } from '../../../theme/layout';
import { BUILDING_CARD_RADIUS, THUMBNAIL_SIZE } from './BuildingCard';

const ROW_COUNT = 4;

export function BuildingListSkeleton(): ReactElement {
  const { t } = useTranslator();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} radius={RADII.group} />
          <View style={styles.lines}>
            <Skeleton width="80%" height={16} />
            <Skeleton width="55%" height={12} />
            <Skeleton width="65%" height={12} />
          </View>
          <Skeleton width={76} height={THUMBNAIL_SIZE} radius={RADII.group} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: CARD_GAP },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 14,
    borderRadius: BUILDING_CARD_RADIUS,
  },
  lines: { flex: 1, gap: 8 },
});
