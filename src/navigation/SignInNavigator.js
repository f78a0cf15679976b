import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CodeEntryScreen } from '../screens/auth/CodeEntry/CodeEntryScreen';
import { PhoneEntryScreen } from '../screens/auth/PhoneEntry/PhoneEntryScreen';

const Stack = createNativeStackNavigator();

export function SignInNavigator() {
  return (
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="PhoneEntry" component={PhoneEntryScreen} />
        <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
