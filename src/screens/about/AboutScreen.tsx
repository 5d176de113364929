import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  CardHeader,
  DirectionView,
  HeroCard,
  Icon,
  ListCard,
  ListRow,
  Screen,
  SectionLabel,
  Sheet,
} from '../../components';
import notices from '../../data/generated/licences.json';
import type { ScreenProps } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';
import { spacing } from '../../theme';
import { APP_NAME } from '../../utils/appName';
import { AppMark } from './AppMark';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  const { version } = useStores().services.buildConfig;
  const [notice, setNotice] = useState(notices[0]);
  const [isNoticeVisible, setIsNoticeVisible] = useState(false);

  return (
    <Screen title={t('settings.about.title')} onBack={navigation.goBack}>
      <HeroCard style={styles.hero}>
        <View style={styles.identity}>
          <AppMark />
          <View style={styles.name}>
            <AppText variant="display">{APP_NAME}</AppText>
            <AppText variant="captionStrong">{t('settings.about.version', { version })}</AppText>
          </View>
        </View>
        <AppText variant="caption">{t('settings.about.independence')}</AppText>
      </HeroCard>
      <Card>
        <CardHeader
          title={t('settings.about.privacy')}
          trailing={<Icon icon={ShieldCheck} color="accent" />}
        />
        <AppText color="textSecondary">{t('settings.about.privacyStatement')}</AppText>
      </Card>
      <SectionLabel title={t('settings.about.licences')} />
      <ListCard>
        {notices.map(item => (
          <ListRow
            key={item.name}
            title={item.name}
            subtitle={item.licence}
            onPress={() => {
              setNotice(item);
              setIsNoticeVisible(true);
            }}
          />
        ))}
      </ListCard>
      <Sheet
        isVisible={isNoticeVisible}
        title={notice.name}
        onClose={() => setIsNoticeVisible(false)}
      >
        <DirectionView direction="ltr">
          <AppText variant="caption" color="textSecondary">
            {notice.text}
          </AppText>
        </DirectionView>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
