import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { View } from 'react-native';

import { Button } from '../../src/components/common';
import { ScannerScreen } from '../../src/screens/documents/scanner/ScannerScreen';
import { pressButton } from './interactions';
import { renderScreen } from './renderWithProviders';
import { createScanRuntime } from './scans';

const Stack = createNativeStackNavigator();

function PreviousScreen({ navigation, route }) {
  return (
    <Button
      label="Scan"
      onPress={() => navigation.navigate('Scanner', route.params)}
    />
  );
}

/** The button stands in for a pressed notification. */
function ScannerWithLink(props) {
  return (
    <>
      <ScannerScreen {...props} />
      <Button
        label="Open another screen"
        onPress={() => props.navigation.push('Other')}
      />
    </>
  );
}

function ScannerStack({ route }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen
        name="Previous"
        component={PreviousScreen}
        initialParams={route.params}
      />
      <Stack.Screen name="Scanner" component={ScannerWithLink} />
      <Stack.Screen name="Other" component={View} />
    </Stack.Navigator>
  );
}

/** Opens the scanner from a screen with a "Scan" button. Takes the options of `createScanRuntime`. */
export async function renderScanner(options) {
  const scan = await createScanRuntime(options);
  await renderScreen(ScannerStack, scan.runtime, {
    referralId: scan.referralId,
  });
  await pressButton('Scan');
  return scan;
}
