import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import TabBar from './components/TabBar.js';
import RouteListScreen from '../RouteList/RouteListScreen.js';
import { useIsWideLayout } from '../hooks/useIsWideLayout.js';
import { IsTabHiddenContext } from '../hooks/useTabAtomValue.js';

const Tabs = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

/**
 * A provider of its own gives a tab no inset on the side that the tab bar covers. `inert` keeps a
 * keyboard's focus out of the tabs that are behind it.
 */
const TabScene = ({ isCovered, children }) => {
  const isFocused = useIsFocused();
  return (
    <View inert={!isFocused} style={StyleSheet.absoluteFill}>
      <IsTabHiddenContext value={isCovered || !isFocused}>
        <SafeAreaProvider>{children}</SafeAreaProvider>
      </IsTabHiddenContext>
    </View>
  );
};

const HomeTabs = () => {
  // Under a single screen the tabs stay current, since a swipe back reveals them.
  const isCovered = useNavigationState(({ index }) => index > 1);
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={({ children }) => <TabScene isCovered={isCovered}>{children}</TabScene>}
      screenOptions={{
        headerShown: false,
        tabBarPosition: useIsWideLayout() ? 'left' : 'bottom',
        sceneStyle: { backgroundColor: useTheme().colors.background },
      }}>
      <Tabs.Screen name="RouteList" component={RouteListScreen} />
      <Tabs.Screen name="Lines" getComponent={() => require('../Lines/LinesScreen.js').default} />
      <Tabs.Screen name="Stops" getComponent={() => require('../Stops/StopsScreen.js').default} />
    </Tabs.Navigator>
  );
};

export default HomeTabs;
