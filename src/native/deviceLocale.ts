import { getLocales } from 'react-native-localize';
import type { DeviceLocale } from '../services/platform/device';

export const deviceLocale: DeviceLocale = {
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
};
