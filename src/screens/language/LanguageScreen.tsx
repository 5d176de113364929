import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, ListCard, ListRow, Screen } from '../../components';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import type { ScreenProps } from '../../navigation/routes';
import { useSettings } from '../../stores/StoresContext';
import { useUpdateSettings } from '../shared/useUpdateSettings';

export function LanguageScreen({ navigation }: ScreenProps<'Language'>): ReactElement {
  const { t } = useTranslation();
  const chosenLocale = useSettings(settings => settings.locale);
  const updateSettings = useUpdateSettings();

  return (
    <Screen title={t('settings.language')} onBack={navigation.goBack}>
      <ListCard>
        {[null, ...LANGUAGES].map(locale => {
          const isSelected = locale === chosenLocale;
          return (
            <ListRow
              key={locale ?? 'phone'}
              role="radio"
              aria-checked={isSelected}
              title={locale === null ? t('settings.phoneLanguage') : LANGUAGE_NAMES[locale]}
              tone={isSelected ? 'accent' : undefined}
              trailing={isSelected && <Icon icon={Check} color="accent" />}
              onPress={() => updateSettings({ locale })}
            />
          );
        })}
      </ListCard>
    </Screen>
  );
}
