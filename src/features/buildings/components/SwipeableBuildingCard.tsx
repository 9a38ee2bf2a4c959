import { type ReactElement, useEffect, useRef } from 'react';
import { I18nManager, StyleSheet } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useTranslator } from '../../../i18n/TranslatorContext';
import type { BuildingSummary } from '../../../store/buildings';
import { useColors } from '../../../theme/useColors';
import { BUILDING_CARD_RADIUS, BuildingCard } from './BuildingCard';

interface SwipeableBuildingCardProps {
  summary: BuildingSummary;
  onPress: () => void;
  onDelete: () => void;
}

export function SwipeableBuildingCard({
  summary,
  onPress,
  onDelete,
}: SwipeableBuildingCardProps): ReactElement {
  const { t } = useTranslator();
  const colors = useColors();
  const swipeable = useRef<SwipeableMethods>(null);
  // The touch that ends a swipe must not also open the report.
  const isSwiped = useRef(false);
  const { id, name } = summary.building;

  // FlashList recycles this component for other buildings.
  useEffect(() => {
    swipeable.current?.reset();
    isSwiped.current = false;
  }, [id]);

  const renderDeleteAction = (): ReactElement => (
    <Touchable
      aria-label={t('buildings.delete.action', { name })}
      onPress={onDelete}
      style={[styles.action, { backgroundColor: colors.danger }]}
    >
      <Icon name="trash-can-outline" size={24} color={colors.onDanger} />
      <Text variant="label" color={colors.onDanger} maxFontSizeMultiplier={1.3}>
        {t('common.delete')}
      </Text>
    </Touchable>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      // A completed swipe asks at once, so the row never rests open. In a right-to-left layout the
      // library's empty right panel would cover the button.
      onSwipeableOpen={() => {
        swipeable.current?.close();
        onDelete();
      }}
      onSwipeableClose={() => (isSwiped.current = false)}
      overshootLeft={false}
      overshootRight={false}
      // The library's sides are physical, and the action belongs at the end of the row.
      renderLeftActions={I18nManager.isRTL ? renderDeleteAction : undefined}
      renderRightActions={I18nManager.isRTL ? undefined : renderDeleteAction}
      containerStyle={styles.container}
    >
      <BuildingCard
        summary={summary}
        onPress={() => {
          if (!isSwiped.current) onPress();
        }}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') onDelete();
        }}
      />
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: BUILDING_CARD_RADIUS },
  action: {
    minWidth: 92,
    marginStart: 8,
    paddingHorizontal: 12,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: BUILDING_CARD_RADIUS,
  },
});
