import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { configure, render } from '@testing-library/react-native';
import CardMenu from '../../src/components/cards/CardMenu';
import { queryClient } from '../../src/services/queryCache';
import { becomeGuest } from '../../src/stores/libraryStore';
import { usePlaceStore } from '../../src/stores/placeStore';

const Stack = createNativeStackNavigator();

export const HERE = { lat: -33.93, lng: 18.86 };

configure({ asyncUtilTimeout: 20_000 });
beforeEach(() => {
  becomeGuest();
  usePlaceStore.getState().chooseTown({ name: 'Stellenbosch', ...HERE });
});
afterEach(() => queryClient.clear());

/** Shows a screen, which talks to the real server. */
export function showScreen(screen, params) {
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Shown" component={screen} initialParams={params} />
        </Stack.Navigator>
        <CardMenu />
      </NavigationContainer>
    </QueryClientProvider>,
  );
}
