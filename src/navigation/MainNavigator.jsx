import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ScannerScreen } from '../screens/documents/scanner/ScannerScreen';
import { UploadsScreen } from '../screens/documents/uploads/UploadsScreen';
import { DocumentViewerScreen } from '../screens/documents/viewer/DocumentViewerScreen';
import { ReferralDetailScreen } from '../screens/referral/ReferralDetailScreen';
import { SavedViewsScreen } from '../screens/search/SavedViewsScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator();

// No screen is presented modally: iOS would draw it above the lock and the blur.
export function MainNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="ReferralDetail" component={ReferralDetailScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="SavedViews" component={SavedViewsScreen} />
      <Stack.Screen
        name="Scanner"
        component={ScannerScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="DocumentViewer" component={DocumentViewerScreen} />
      <Stack.Screen name="Uploads" component={UploadsScreen} />
    </Stack.Navigator>
  );
}
