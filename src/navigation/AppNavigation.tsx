import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useDirection } from '../components';
import { useTheme } from '../theme';
import { RootNavigator } from './RootNavigator';

interface AppNavigationProps {
  initialState?: InitialState;
}

export function AppNavigation({ initialState }: AppNavigationProps): ReactElement {
  const { isDark, colors } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer initialState={initialState} theme={theme} direction={useDirection()}>
      <RootNavigator />
    </NavigationContainer>
  );
}
