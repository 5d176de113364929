import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, HeroCard, Icon, IconTile, Label, MACHINE_ICONS } from '../../components';
import { useFormat } from '../../i18n/format';
import { useStores } from '../../stores/StoresContext';
import { createThemedStyles, radii, spacing, useWindowClass } from '../../theme';
import { ForceCurves } from './ForceCurves';

export function WorkoutHero(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { getMachineName } = useFormat();
  const { isTablet } = useWindowClass();
  const { connection, live } = useStores();
  const isConnected = useStore(connection, state => state.status === 'connected');
  const machineType = useStore(connection, state => state.machineType);
  const dragFactor = useStore(connection, state => state.dragFactor);
  const isRecording = useStore(live, state => state.workoutId !== null);
  const hasLastMonitor = useStore(connection, state => state.lastMonitor !== null);

  const connectHint = hasLastMonitor ? 'reconnect' : 'connect';
  const idleHint = isConnected ? 'ready' : connectHint;
  const hint = t(`home.workoutHints.${isRecording ? 'recording' : idleHint}`);
  const facts = [
    machineType && getMachineName(machineType),
    dragFactor && t('home.drag', { value: dragFactor }),
  ];

  function openWorkout(): void {
    if (isConnected || isRecording) {
      navigation.navigate('Live');
    } else {
      navigation.navigate('Connect', { next: 'live' });
    }
  }

  return (
    <HeroCard
      aria-label={`${t('home.workout')}. ${hint}`}
      onPress={openWorkout}
      style={[styles.card, isTablet && styles.tabletCard]}
    >
      <ForceCurves />
      <View style={styles.row}>
        <IconTile isSolid icon={MACHINE_ICONS[machineType ?? 'rower']} size={isTablet ? 80 : 54} />
        <Label color="textPrimary" align="end" style={styles.text}>
          {facts.filter(Boolean).join(' · ')}
        </Label>
      </View>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="display">{t('home.workout')}</AppText>
          <AppText variant={isTablet ? 'body' : 'caption'}>{hint}</AppText>
        </View>
        <View style={styles.playButton}>
          <Icon icon={Play} size={isTablet ? 36 : 22} color="onAccent" />
        </View>
      </View>
    </HeroCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.lg, padding: 18 },
  tabletCard: { padding: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  playButton: { padding: 14, borderRadius: radii.round, backgroundColor: colors.accent },
}));
