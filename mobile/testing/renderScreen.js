import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, renderHook } from '@testing-library/react-native';

import { createTestEnvironment } from './createTestEnvironment';
import { AppProviders } from '../src/runtime/AppProviders';

const Stack = createNativeStackNavigator();

function BlankScreen() {
  return null;
}

/**
 * Renders `Component` as a screen above one named `Previous`, inside the app's providers.
 *
 * @param {React.ComponentType} Component For a plain component, pass `() => <Row … />`.
 * @param {object} [options] Those of `createTestEnvironment`, and:
 * @param {object} [options.params] The route's parameters.
 * @param {string[]} [options.routeNames] Blank screens that `Component` can navigate to.
 */
export async function renderScreen(Component, { params, routeNames = [], ...options } = {}) {
  const environment = await createTestEnvironment(options);
  const navigation = createNavigationContainerRef();
  const initialState = { routes: [{ name: 'Previous' }, { name: 'Current', params }] };

  render(
    <AppProviders runtime={environment.runtime}>
      <NavigationContainer ref={navigation} initialState={initialState}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Current" component={Component} />
          {['Previous', ...routeNames].map(name => (
            <Stack.Screen key={name} name={name} component={BlankScreen} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  // Applies the state updates of effects that read a service.
  await act(async () => {});
  return { ...environment, navigation };
}

/** `renderHook` inside the app's providers, with the options of `createTestEnvironment`. */
export async function renderAppHook(useHook, options) {
  const environment = await createTestEnvironment(options);
  const wrapper = ({ children }) => (
    <AppProviders runtime={environment.runtime}>{children}</AppProviders>
  );
  const view = renderHook(useHook, { wrapper });
  await act(async () => {});
  return { ...environment, ...view };
}
