// Hermes lacks crypto.getRandomValues and Intl.PluralRules, so their polyfills load first.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createDemoMonitor } from './dev/simulator/createDemoMonitor';
import { createNativeServices } from './src/native/createNativeServices';

const services = createNativeServices(createDemoMonitor);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
