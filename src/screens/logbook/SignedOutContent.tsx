import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, HeroCard, Icon, IconTile, ListCard } from '../../components';
import { spacing } from '../../theme';
import { ServerRow } from './ServerRow';

interface SignedOutContentProps {
  onEditServer(): void;
}

const BENEFITS = [
  { name: 'backup', icon: ShieldCheck },
  { name: 'restore', icon: Smartphone },
  { name: 'offline', icon: WifiOff },
] as const;

export function SignedOutContent({ onEditServer }: SignedOutContentProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <HeroCard style={styles.hero}>
        <IconTile icon={CloudUpload} size={52} isSolid />
        <View style={styles.heading}>
          <AppText variant="title" role="heading" aria-level={2}>
            {t('logbook.intro.title')}
          </AppText>
          <AppText variant="caption">{t('logbook.intro.message')}</AppText>
        </View>
        {BENEFITS.map(({ name, icon }) => (
          <View key={name} style={styles.benefit}>
            <Icon icon={icon} size={20} color="textPrimary" />
            <AppText style={styles.benefitText}>{t(`logbook.intro.${name}`)}</AppText>
          </View>
        ))}
      </HeroCard>
      <ListCard>
        <ServerRow onPress={onEditServer} />
      </ListCard>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('logbook.intro.browser')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.lg },
  heading: { gap: spacing.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
});
