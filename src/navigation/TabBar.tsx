import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '../components/common/Icon';
import { ThemedText } from '../components/common/ThemedText';
import { Touchable } from '../components/common/Touchable';
import type { TabParamList } from './routeTypes';

const iconsByTab: Record<keyof TabParamList, { selected: IconName; unselected: IconName }> = {
  Home: { selected: 'home-variant', unselected: 'home-variant-outline' },
  Validations: { selected: 'clipboard-text-clock', unselected: 'clipboard-text-clock-outline' },
  Settings: { selected: 'cog', unselected: 'cog-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="border-t border-divider bg-card" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-content flex-row self-center">
        {state.routes.map((route, index) => {
          const tab = route.name as keyof TabParamList;
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'secondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(tab)}
              style={{ flex: 1 }}
              className="min-h-[58px] items-center justify-center gap-0.5 py-1.5"
            >
              <Icon name={iconsByTab[tab][isSelected ? 'selected' : 'unselected']} color={color} />
              <ThemedText variant="badge" color={color} maxFontSizeMultiplier={1.25}>
                {t(`common.tabs.${tab}`)}
              </ThemedText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
