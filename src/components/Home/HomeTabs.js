import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTheme } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import TabBar from './components/TabBar.js';
import LinesScreen from '../Lines/LinesScreen.js';
import RouteListScreen from '../RouteList/RouteListScreen.js';
import StopsScreen from '../Stops/StopsScreen.js';
import { useIsWideLayout } from '../hooks/useIsWideLayout.js';

const Tabs = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

// A provider of its own gives a tab no inset on the side that the tab bar covers.
const renderScene = ({ children }) => <SafeAreaProvider>{children}</SafeAreaProvider>;

const HomeTabs = () => (
  <Tabs.Navigator
    tabBar={renderTabBar}
    screenLayout={renderScene}
    screenOptions={{
      headerShown: false,
      tabBarPosition: useIsWideLayout() ? 'left' : 'bottom',
      sceneStyle: { backgroundColor: useTheme().colors.background },
    }}>
    <Tabs.Screen name="RouteList" component={RouteListScreen} />
    <Tabs.Screen name="Lines" component={LinesScreen} />
    <Tabs.Screen name="Stops" component={StopsScreen} />
  </Tabs.Navigator>
);

export default HomeTabs;
