import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { colors } from '@slatebook/design-tokens';
import { useState } from 'react';

import { useIsWide } from '../hooks/useLayout';
import { editorScreens, featureHosts } from './feature-routes';
import { MainTabs } from './MainTabs';
import { navigationRef } from './navigation-actions';
import { renderScreenBoundary } from './ScreenBoundary';
import { useDeepLinks } from './useDeepLinks';

// Screens draw their own background, and a list shows through the empty stack above it.
const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.transparent },
};

const RootStack = createStackNavigator();

export function WorkspaceNavigator() {
  const [isReady, setIsReady] = useState(false);
  const editorOptions: StackNavigationOptions = {
    presentation: 'transparentModal',
    animation: useIsWide() ? 'fade' : 'fade_from_bottom',
    gestureEnabled: false,
  };
  useDeepLinks(isReady);

  return (
    <NavigationContainer ref={navigationRef} theme={THEME} onReady={() => setIsReady(true)}>
      <RootStack.Navigator
        screenLayout={renderScreenBoundary}
        screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}
      >
        <RootStack.Screen name="Main" component={MainTabs} />
        {Object.entries(editorScreens).map(([name, component]) => (
          <RootStack.Screen key={name} name={name} component={component} options={editorOptions} />
        ))}
      </RootStack.Navigator>
      {featureHosts.map((Host, index) => (
        <Host key={index} />
      ))}
    </NavigationContainer>
  );
}
