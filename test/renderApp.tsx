import { configure, render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { buildInsertDetail } from '../src/db/workoutDetails';
import type { WorkoutDetail } from '../src/domain/workout';
import { AppProviders } from '../src/navigation/AppProviders';
import { AppNavigation } from '../src/navigation/AppNavigation';
import type { RootStackParams } from '../src/navigation/routes';
import { createStores, type Stores } from '../src/stores/createStores';
import { createTestServices, type TestServices } from './createTestServices';

// The default of 1 s is less than a whole screen takes to render on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

type Route = {
  [Name in keyof RootStackParams]: { name: Name; params?: RootStackParams[Name] };
}[keyof RootStackParams];

export interface RenderAppOptions {
  /** The screen to open, above Home. */
  route?: Route;
  services?: Partial<TestServices>;
  workouts?: WorkoutDetail[];
}

const startedStores: Stores[] = [];

afterEach(() => startedStores.splice(0).forEach(stores => stores.dispose()));

/** Renders the app's navigator on stand-ins and real SQLite. */
export async function renderApp(
  options: RenderAppOptions = {},
): Promise<{ stores: Stores; services: TestServices }> {
  const services = await createTestServices(options.services);
  const database = await services.openDatabase();
  await database.executeBatch((options.workouts ?? []).flatMap(buildInsertDetail));
  const stores = await createStores(services);
  startedStores.push(stores);
  const routes = [{ name: 'Home' }, ...(options.route ? [options.route] : [])];
  await render(
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={PHONE_METRICS}>
        <AppProviders stores={stores}>
          <AppNavigation initialState={{ routes }} />
        </AppProviders>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
  return { stores, services };
}
