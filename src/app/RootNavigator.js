import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import { selectHasEntered } from '../account/accountSlice.js';
import { useRuntime } from '../ui/runtimeContext.js';
import { colors } from '../ui/theme.js';
import { getTabRouteName } from './createNavigator.js';
import { TabBar, TABS } from './TabBar.js';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false };
const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.background,
    card: colors.bar,
    border: colors.border,
    primary: colors.primaryText,
  },
};

function renderScreens(screens, tabName) {
  return Object.entries(screens)
    .filter(([, { tab }]) => tab === tabName)
    .map(([name, { component }]) => <Stack.Screen key={name} name={name} component={component} />);
}

function TabStack({ tabName }) {
  const { screens } = useRuntime();
  return (
    <Stack.Navigator initialRouteName={tabName} screenOptions={SCREEN_OPTIONS}>
      {renderScreens(screens, tabName)}
    </Stack.Navigator>
  );
}

function TabNavigator() {
  return (
    <Tabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={getTabRouteName(name)}>
          {() => <TabStack tabName={name} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

export function RootNavigator() {
  const { navigator, screens } = useRuntime();
  const { containerRef, openPendingScreen } = navigator;
  const hasEntered = useSelector(selectHasEntered);
  return (
    <NavigationContainer
      ref={containerRef}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      onReady={openPendingScreen}
    >
      <Stack.Navigator
        initialRouteName={hasEntered ? 'Tabs' : 'Welcome'}
        screenOptions={SCREEN_OPTIONS}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {renderScreens(screens, undefined)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
