import { createNativeStackNavigator } from '@react-navigation/native-stack';

const Stack = createNativeStackNavigator();

// Each screen draws its own header.
const SCREEN_OPTIONS = { headerShown: false };

/** @param {{ routes: { name: string, component: React.ComponentType, options?: object }[] }} props */
export function StackNavigator({ routes }) {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {routes.map(route => (
        <Stack.Screen key={route.name} {...route} />
      ))}
    </Stack.Navigator>
  );
}
