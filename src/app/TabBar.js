import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectTopSheet } from '../map/mapSlice.js';
import { AppText } from '../ui/AppText.js';
import { Icon } from '../ui/Icon.js';
import { Slot } from '../ui/Slot.js';
import { colors } from '../ui/theme.js';
import { Touchable } from '../ui/Touchable.js';

export const TABS = [
  { name: 'Map', icon: 'map-outline', activeIcon: 'map' },
  { name: 'Tracks', icon: 'map-marker-path', activeIcon: 'map-marker-path' },
  { name: 'Circle', icon: 'account-group-outline', activeIcon: 'account-group' },
  { name: 'Community', icon: 'forum-outline', activeIcon: 'forum' },
  { name: 'Settings', icon: 'cog-outline', activeIcon: 'cog' },
];

export function TabBar({ state, navigation, insets }) {
  const hasMapSheet = useSelector(selectTopSheet) !== null;
  const mapStackIndex = state.routes[0].state?.index ?? 0;
  const isMapVisible = state.index === 0 && mapStackIndex === 0;
  if (isMapVisible && hasMapSheet) return null;

  function selectTab({ key, name }) {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {!isMapVisible && <Slot name="tabBarAccessories" />}
      <View style={styles.tabs} role="tablist">
        {TABS.map(({ name, icon, activeIcon }, index) => {
          const isActive = index === state.index;
          const color = isActive ? colors.text : colors.mutedText;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={name}
              aria-selected={isActive}
              style={styles.tab}
              onPress={() => selectTab(state.routes[index])}
            >
              <Icon name={isActive ? activeIcon : icon} size={26} color={color} />
              <AppText
                variant="caption"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
              >
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.bar, borderTopWidth: 1, borderTopColor: colors.border },
  tabs: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexBasis: 0,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
