import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import { useMemo } from 'react';
import { barOptions, screenListeners } from '../shared/platform/stack';
import { useTheme } from '../shared/theme/index.js';
import { ErrorBoundary } from '../shared/ui/index.js';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  title: '',
  headerBackButtonDisplayMode: 'minimal',
  headerTitleAlign: 'left',
  ...barOptions,
};

// A page's title stays in the browser's history, so it names nothing of the household.
const DOCUMENT_TITLE = { formatter: () => 'Household Budget' };

// One for each screen, so that the way back from a broken one still works.
const guarded = ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>;

function linkingOf(routes) {
  const screens = Object.fromEntries(
    Object.entries(routes).map(([name, { screen, ...link }]) => [name, link]),
  );
  return { prefixes: [createURL('/')], config: { initialRouteName: Object.keys(routes)[0], screens } };
}

/** A native stack of `{ Name: { path, screen } }`, with the first route at its foot. */
export function StackOf({ routes, children, ...container }) {
  const { navigationTheme } = useTheme();
  const linking = useMemo(() => linkingOf(routes), [routes]);
  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
      {...container}
    >
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenListeners={screenListeners}
        screenLayout={guarded}
      >
        {Object.entries(routes).map(([name, { screen }]) => (
          <Stack.Screen key={name} name={name} component={screen} />
        ))}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
