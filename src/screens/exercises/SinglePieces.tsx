import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, NumberText, Sheet, Touchable } from '../../components';
import { STANDARD_PIECES } from '../../data/starterPlans';
import type { Goal } from '../../domain/exercise';
import { useFormat } from '../../i18n/format';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { GoalFields } from '../shared/planEditing/GoalFields';

const INITIAL_CUSTOM_GOAL: Goal = { type: 'distance', value: 6000 };

export function SinglePieces(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [customGoal, setCustomGoal] = useState(INITIAL_CUSTOM_GOAL);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function startPiece(goal: Goal): void {
    setIsSheetVisible(false);
    navigation.navigate('StartExercise', {
      exercise: { type: 'piece', planId: null, name: '', goal },
    });
  }

  return (
    <View style={styles.grid}>
      {STANDARD_PIECES.map(goal => (
        <Touchable
          key={`${goal.type}-${goal.value}`}
          aria-label={t('plans.startNamed', { name: format.formatGoal(goal) })}
          haptic="medium"
          onPress={() => startPiece(goal)}
          style={styles.tile}
        >
          <NumberText
            value={format.formatNumber(goal.type === 'distance' ? goal.value : goal.value / 60)}
            size={20}
            isScalable={false}
          />
          <AppText variant="small" color="textSecondary">
            {t(goal.type === 'distance' ? 'common.units.m' : 'plans.piece.minutes')}
          </AppText>
        </Touchable>
      ))}
      <Touchable onPress={() => setIsSheetVisible(true)} style={styles.tile}>
        <AppText variant="captionStrong" color="accent" align="center">
          {t('plans.piece.other')}
        </AppText>
      </Touchable>
      <Sheet
        isVisible={isSheetVisible}
        title={t('plans.piece.title')}
        onClose={() => setIsSheetVisible(false)}
        footer={
          <Button
            label={t('common.actions.start')}
            icon={Play}
            onPress={() => startPiece(customGoal)}
          />
        }
      >
        <GoalFields goal={customGoal} onChange={setCustomGoal} />
      </Sheet>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '21%',
    minHeight: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
