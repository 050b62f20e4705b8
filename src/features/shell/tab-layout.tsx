import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import LibraryBig from 'lucide-react-native/icons/library-big';
import PenLine from 'lucide-react-native/icons/pen-line';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type ViewProps } from 'react-native';

import { useMilestoneToast } from '@/providers/use-milestone-toast';
import { useReminderSync } from '@/providers/use-reminder-sync';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { MAX_BAR_FONT_SCALE, MAX_CONTENT_WIDTH } from '@/ui/theme';
import { createThemedStyles } from '@/ui/theme-context';
import { Touchable } from '@/ui/touchable';

const TABS = [
  { routeName: 'index', labelKey: 'shell.tabs.write', icon: PenLine },
  { routeName: 'works', labelKey: 'shell.tabs.works', icon: LibraryBig },
  { routeName: 'read', labelKey: 'shell.tabs.read', icon: BookOpen },
  { routeName: 'drill', labelKey: 'shell.tabs.drill', icon: SpellCheck },
  { routeName: 'growth', labelKey: 'shell.tabs.growth', icon: Sprout },
] as const;

/** iOS maps neither `tablist` nor `tab` to a trait, and announces the children of a `tabbar` as tabs. */
const TAB_BAR_ROLE = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

export function TabLayout(): ReactNode {
  useMilestoneToast();
  useReminderSync();

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const selectedRouteName = state.routes[state.index]?.name;
  return (
    <View {...TAB_BAR_ROLE} style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 4) }]}>
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon icon={icon} size={24} color={color} />
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              scale={0.85}
              color={color}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    maxWidth: MAX_CONTENT_WIDTH / TABS.length,
    alignItems: 'center',
    gap: 3,
    paddingTop: 8,
    paddingBottom: 4,
  },
}));
