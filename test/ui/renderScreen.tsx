import type { ReactNode } from 'react';

import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderAsync } from '@testing-library/react-native';

import { PortalHost } from '@/components/organisms';

type Routes = Record<'Next' | 'Previous' | 'Subject', undefined>;

const Stack = createNativeStackNavigator<Routes>();
const EmptyScreen = () => null;

/** Renders `content` as the screen `Subject`, above `Previous`, and resolves the navigation object. */
export async function renderScreen(content: ReactNode) {
  const navigation = createNavigationContainerRef<Routes>();
  await renderAsync(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator
        screenLayout={({ children }) => <PortalHost>{children}</PortalHost>}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen component={EmptyScreen} name="Previous" />
        <Stack.Screen name="Subject">{() => content}</Stack.Screen>
        <Stack.Screen component={EmptyScreen} name="Next" />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await act(async () => navigation.navigate('Subject'));
  return navigation;
}
