import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { TabBarBackdrop } from './TabBarBackdrop';
import type { TabParamList } from './types';
import { AppText } from '../components/ui/AppText';
import { Icon, type IconName } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { GAP, PAGE_MARGIN, RADII } from '../constants/theme';
import { useShiftNavigation } from '../hooks/useShiftNavigation';
import { createThemedStyles } from '../hooks/useTheme';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, { active: IconName; inactive: IconName }> = {
  Home: { active: 'home', inactive: 'home-outline' },
  Jobs: { active: 'briefcase', inactive: 'briefcase-outline' },
  History: { active: 'receipt-text', inactive: 'receipt-text-outline' },
  Settings: { active: 'cog', inactive: 'cog-outline' },
};

/** iOS maps the `tab` role to no VoiceOver trait. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const BUTTON_OVERHANG = 20;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { openNewShift } = useShiftNavigation();
  const bottom = Math.max(insets.bottom, GAP);

  function renderTab(name: TabName): ReactElement {
    const isActive = state.routes[state.index].name === name;
    const color = isActive ? 'primary' : 'textSecondary';
    return (
      <Touchable
        role={TAB_ROLE}
        aria-label={name}
        aria-selected={isActive}
        onPress={() => navigation.navigate(name)}
        style={styles.item}
      >
        <View style={[styles.indicator, isActive && styles.activeIndicator]} />
        <Icon name={TAB_ICONS[name][isActive ? 'active' : 'inactive']} size={24} color={color} />
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          isScaleLimited
        >
          {name}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={[styles.container, { bottom }]}>
      <TabBarBackdrop bottomOffset={bottom} />
      <View style={styles.bar} />
      <View role="tablist" style={styles.tabPair}>
        {renderTab('Home')}
        {renderTab('Jobs')}
      </View>
      <Touchable aria-label="Add shift" onPress={() => openNewShift()} style={styles.item}>
        <View style={styles.addButton}>
          <Icon name="plus" size={28} color="onPrimary" />
        </View>
        <AppText variant="label" isScaleLimited>
          Shift
        </AppText>
      </Touchable>
      <View role="tablist" style={styles.tabPair}>
        {renderTab('History')}
        {renderTab('Settings')}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The container encloses the raised button, so the whole button is inside its touch bounds.
  container: {
    position: 'absolute',
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    flexDirection: 'row',
    paddingHorizontal: 4,
    pointerEvents: 'box-none',
  },
  bar: {
    position: 'absolute',
    top: BUTTON_OVERHANG,
    bottom: 0,
    left: 0,
    right: 0,
    borderRadius: RADII.overlay,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.floatingShadow}`,
  },
  tabPair: { flex: 2, flexDirection: 'row', marginTop: BUTTON_OVERHANG },
  item: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2, paddingBottom: 7 },
  indicator: { width: 22, height: 3, marginBottom: 3, borderRadius: 2 },
  activeIndicator: { backgroundColor: colors.primary },
  addButton: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 30,
    borderWidth: 4,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
    boxShadow: `0 3px 10px ${colors.floatingShadow}`,
  },
}));
