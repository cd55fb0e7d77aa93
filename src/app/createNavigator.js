import { createNavigationContainerRef } from '@react-navigation/native';

export const getTabRouteName = (tabName) => `${tabName}Tab`;

/** Opens screens by name from any tab, and from code outside React. */
export function createNavigator(screens) {
  const containerRef = createNavigationContainerRef();
  let pendingScreen = null;

  function openScreen(screenName, params) {
    if (!screens[screenName]) throw new Error(`screenName "${screenName}" is not registered`);
    if (!containerRef.isReady()) {
      pendingScreen = { screenName, params };
      return;
    }
    const { tab } = screens[screenName];
    if (!tab) {
      containerRef.navigate(screenName, params);
      return;
    }
    const tabParams = { screen: screenName, params, initial: screenName === tab, pop: true };
    containerRef.navigate(
      'Tabs',
      { screen: getTabRouteName(tab), params: tabParams },
      { pop: true },
    );
  }

  return {
    containerRef,
    openScreen,
    openPendingScreen() {
      if (pendingScreen) openScreen(pendingScreen.screenName, pendingScreen.params);
      pendingScreen = null;
    },
  };
}
