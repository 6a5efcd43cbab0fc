import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CodeEntryScreen } from '../screens/auth/CodeEntryScreen';
import { EmailEntryScreen } from '../screens/auth/EmailEntryScreen';

const Stack = createNativeStackNavigator();

export function AuthNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="EmailEntry" component={EmailEntryScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
    </Stack.Navigator>
  );
}
