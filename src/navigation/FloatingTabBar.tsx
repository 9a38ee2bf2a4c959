import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useTranslator } from '../i18n/TranslatorContext';
import { getBottomMargin, getFloatingShadow, TAB_BAR_HEIGHT } from '../theme/layout';
import { useColors } from '../theme/useColors';
import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, { active: IconName; inactive: IconName }> = {
  Buildings: { active: 'office-building', inactive: 'office-building-outline' },
  Map: { active: 'map', inactive: 'map-outline' },
  Settings: { active: 'cog', inactive: 'cog-outline' },
};

export function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslator();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        getFloatingShadow(colors.shadow),
        {
          bottom: getBottomMargin(insets.bottom),
          backgroundColor: colors.card,
          borderColor: colors.border,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const label = t(`common.tab.${name}`);
        const isActive = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            onPress={() => navigation.navigate(route.name, route.params)}
            style={styles.tab}
          >
            <Icon
              name={TAB_ICONS[name][isActive ? 'active' : 'inactive']}
              size={26}
              color={isActive ? colors.primary : colors.secondaryText}
            />
            {isActive && (
              <Text
                variant="caption"
                weight="600"
                color={colors.primary}
                numberOfLines={1}
                maxFontSizeMultiplier={1}
              >
                {label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const BAR_RADIUS = 32;

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    start: 24,
    end: 24,
    height: TAB_BAR_HEIGHT,
    borderRadius: BAR_RADIUS,
    borderWidth: StyleSheet.hairlineWidth,
    flexDirection: 'row',
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: BAR_RADIUS },
});
