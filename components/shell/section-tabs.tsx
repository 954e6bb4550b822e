import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import { useWide } from '@/hooks/use-wide';
import { Chip } from '../common/chip';
import { Icon } from '../common/icon';
import { Text } from '../common/text';
import { Touchable } from '../common/touchable';
import { screenLayout } from './covered-screens';
import { sections, useNewInquiryCount } from './sections';

/** Tabs take their labels' widths: five equal ones would cut «Календарь» short on a small phone. */
function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const inquiries = useNewInquiryCount();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {sections.map(({ name, icon }) => {
        const current = state.routes[state.index]?.name === name;
        const ink = current ? 'navy' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            repeats
            aria-selected={current}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, current && styles.current]}>
              <Icon name={icon} ink={ink} />
            </View>
            <Text size="caption" ink={ink} maxFontSizeMultiplier={1.1}>
              {t(`tabs.${name}`)}
            </Text>
            {name === 'inquiries' && inquiries > 0 && (
              <View style={styles.badge}>
                <Chip tone="navy" label={inquiries > 99 ? '99+' : String(inquiries)} />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

export function SectionTabs() {
  const wide = useWide();
  return (
    <Tabs
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
      screenLayout={screenLayout}
      tabBar={(props) => !wide && <TabBar {...props} />}
    >
      {sections.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.page,
  },
  tab: { flexGrow: 1, alignItems: 'center', paddingVertical: 6 },
  pill: { width: 52, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 15 },
  current: { backgroundColor: colors.sand },
  badge: { position: 'absolute', top: 1, left: '54%' },
});
