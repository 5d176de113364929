import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useDirection } from '../components';
import { refetchOutdatedQueries } from '../stores/queryClient';
import { useTheme } from '../theme';
import { RootNavigator } from './RootNavigator';

interface AppNavigationProps {
  initialState?: InitialState;
}

export function AppNavigation({ initialState }: AppNavigationProps): ReactElement {
  const queryClient = useQueryClient();
  const { isDark, colors } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer
      initialState={initialState}
      theme={theme}
      direction={useDirection()}
      onStateChange={() => refetchOutdatedQueries(queryClient)}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
