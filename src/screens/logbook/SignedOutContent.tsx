import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, FittedText, HeroCard, Icon, IconTile, ListCard } from '../../components';
import { spacing, useWindowClass } from '../../theme';
import { HeroLayout } from '../shared/HeroLayout';
import { ServerRow } from './ServerRow';

interface SignedOutContentProps {
  /** The main button, unless it is in the screen's footer. */
  action: ReactNode;
  onEditServer(): void;
}

const BENEFITS = [
  { name: 'backup', icon: ShieldCheck },
  { name: 'restore', icon: Smartphone },
  { name: 'offline', icon: WifiOff },
] as const;

export function SignedOutContent({ action, onEditServer }: SignedOutContentProps): ReactElement {
  const { t } = useTranslation();
  const { isLandscape, isNarrow, isTablet } = useWindowClass();
  const isSpacious = isTablet || !(isLandscape || isNarrow);
  const hero = (
    <HeroCard style={[styles.hero, isSpacious && styles.spaciousHero]}>
      <IconTile icon={CloudUpload} size={isSpacious ? 72 : 44} isSolid />
      <View style={styles.heading}>
        <FittedText variant={isSpacious ? 'display' : 'title'} role="heading" aria-level={2}>
          {t('logbook.intro.title')}
        </FittedText>
        <AppText variant="caption">{t('logbook.intro.message')}</AppText>
      </View>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} style={styles.benefit}>
          <Icon icon={icon} size={20} color="textPrimary" />
          <AppText style={styles.benefitText}>{t(`logbook.intro.${name}`)}</AppText>
        </View>
      ))}
    </HeroCard>
  );
  return (
    <HeroLayout hero={hero}>
      <ListCard>
        <ServerRow onPress={onEditServer} />
      </ListCard>
      {action}
      <AppText variant="caption" color="textSecondary" align="center">
        {t('logbook.intro.browser')}
      </AppText>
    </HeroLayout>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  spaciousHero: { gap: spacing.xl, padding: spacing.xl },
  heading: { gap: spacing.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
});
