import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '@/components';
import { useOpenTalkLobby } from '@/data/account';
import { createStyles, radii, spacing } from '@/lib/theme';

const TABS = [
  { routeName: 'index', id: 'home', icon: 'home' },
  { routeName: 'lists', id: 'lists', icon: 'layers' },
  { routeName: 'talk', id: 'talk', icon: 'mic' },
  { routeName: 'practice', id: 'practice', icon: 'zap' },
  { routeName: 'lessons', id: 'lessons', icon: 'book-open' },
] as const satisfies { routeName: string; id: string; icon: IconName }[];

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openTalkLobby = useOpenTalkLobby();

  function openTab(routeName: string): void {
    if (routeName === 'talk') openTalkLobby();
    else navigation.navigate(routeName);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.xs) }]}
    >
      {TABS.map(({ routeName, id, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={id}
            role="tab"
            aria-selected={isSelected}
            onPress={() => openTab(routeName)}
            testID={`tab-${id}`}
            style={styles.tab}
          >
            <View style={[styles.iconPill, isSelected && styles.selectedPill]}>
              <Icon name={icon} size={21} color={color} />
            </View>
            <Text
              size={11.5}
              weight={isSelected ? 600 : 500}
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
            >
              {t(`common.tabs.${id}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabLayout() {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  iconPill: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  selectedPill: { backgroundColor: colors.primarySubtle },
}));
