import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from '../src/shared/theme/index.js';
import { Screen, UiProvider } from '../src/shared/ui/index.js';

const Stack = createNativeStackNavigator();

/** Shows `Subject` as a screen opened from a blank one named Home, and returns the navigation. */
export function renderScreen(Subject, params) {
  const navigation = createNavigationContainerRef();
  const routes = [{ name: 'Home' }, { name: 'Subject', params }];
  render(
    <ThemeProvider>
      <UiProvider>
        <NavigationContainer ref={navigation} initialState={{ index: 1, routes }}>
          <Stack.Navigator>
            <Stack.Screen name="Home" component={Screen} />
            <Stack.Screen name="Subject" component={Subject} />
          </Stack.Navigator>
        </NavigationContainer>
      </UiProvider>
    </ThemeProvider>,
  );
  return navigation;
}

export const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

// Not awaiting the handler lets a test act while a slow one is still running.
export const tap = (name, role = 'button') =>
  act(async () => void fireEvent.press(screen.getByRole(role, { name })));
