import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '../../components';
import type { SyncState } from '../../domain/workout';
import { spacing } from '../../theme';
import { SYNC_STATE_DISPLAYS } from './syncStateDisplay';

interface SyncBadgeProps {
  syncState: SyncState;
  /** `hero` always has a label, in the one colour that has contrast on the hero card. */
  variant?: 'row' | 'hero';
}

export function SyncBadge({ syncState, variant = 'row' }: SyncBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  if (syncState === 'never') {
    return null;
  }
  const { icon, tone, needsAttention } = SYNC_STATE_DISPLAYS[syncState];
  const label = t(`logbook.states.${syncState}`);
  const isHero = variant === 'hero';
  if (!isHero && !needsAttention) {
    return <Icon icon={icon} size={15} color={tone} label={label} />;
  }
  const color = isHero ? 'textPrimary' : tone;
  return (
    <View style={styles.badge}>
      <Icon icon={icon} size={15} color={color} />
      <AppText variant={isHero ? 'captionStrong' : 'caption'} color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
