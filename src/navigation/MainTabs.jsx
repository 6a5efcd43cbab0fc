import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSelector } from 'react-redux';

import { Icon, TabBar } from '../components/common';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { selectUnreadNotificationCount } from '../store/notifications/notificationsSlice';
import { useNotificationLinks } from './useNotificationLinks';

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
  const unreadCount = useSelector(selectUnreadNotificationCount);
  useNotificationLinks();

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
        name="Notifications"
        component={NotificationsScreen}
        options={{
          tabBarIcon: createIconRenderer('bell'),
          tabBarBadge: unreadCount,
        }}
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
