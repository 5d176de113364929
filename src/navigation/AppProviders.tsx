import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { Stores } from '../stores/createStores';
import { StoresContext } from '../stores/StoresContext';

interface AppProvidersProps {
  stores: Stores;
  children: ReactNode;
}

export function AppProviders({ stores, children }: AppProvidersProps): ReactElement {
  return (
    <StoresContext value={stores}>
      <QueryClientProvider client={stores.queryClient}>
        <I18nextProvider i18n={stores.i18n}>{children}</I18nextProvider>
      </QueryClientProvider>
    </StoresContext>
  );
}
