import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { Icon, TabBar } from '../components/common';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';

const Tabs = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

/** `iconName` has an `-outline` variant, which shows while the tab is not focused. */
function createIconRenderer(iconName) {
  return ({ focused, color, size }) => (
    <Icon
      name={focused ? iconName : `${iconName}-outline`}
      color={color}
      size={size}
    />
  );
}

export function MainTabs() {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen
        name="Inbox"
        component={InboxScreen}
        options={{ tabBarIcon: createIconRenderer('inbox') }}
      />
      <Tabs.Screen
        name="Insights"
        component={InsightsScreen}
        options={{ tabBarIcon: createIconRenderer('chart-box') }}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ tabBarIcon: createIconRenderer('cog') }}
      />
    </Tabs.Navigator>
  );
}
