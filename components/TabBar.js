// The tab bar, which floats over the tab screens on every platform.
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_BAR_HEIGHT } from '../constants/Metrics';
import { usePalette } from '../hooks/usePalette';
import { strings } from '../locales';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const ICONS_BY_ROUTE = { index: 'cube', scan: 'qr-code', search: 'search', settings: 'settings' };

// iOS has no trait for the tab role, so VoiceOver would read a tab as plain text.
function describeTab(index, tabCount) {
  return Platform.OS === 'ios' ? strings.common.formatTabPosition(index + 1, tabCount) : undefined;
}

export default function TabBar({ state, navigation }) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  function selectTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: palette.card, paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accentText' : 'mutedText';
        const icon = ICONS_BY_ROUTE[route.name];
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-valuetext={describeTab(index, state.routes.length)}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <AppText variant="badge" color={color} maxFontSizeMultiplier={1.3}>
              {strings.common.tabs[route.name]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    boxShadow: '0 -1px 8px rgba(0, 0, 0, 0.06)',
    flexDirection: 'row',
  },
  tab: { flex: 1, height: TAB_BAR_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
