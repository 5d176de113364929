import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, QueryState } from '../../components';
import { listPlans } from '../../db/plans';
import type { Goal } from '../../domain/exercise';
import type { PlanType } from '../../domain/plan';
import type { ScreenProps } from '../../navigation/routes';
import { useDatabaseQuery } from '../../stores/useDatabaseQuery';
import { TwoPaneListScreen } from '../shared/TwoPaneScreen';
import { CustomPieceSheet } from './CustomPieceSheet';
import { PlanList } from './PlanList';
import { SinglePieces } from './SinglePieces';

const EDITOR_ROUTES = { intervals: 'IntervalEditor', ghost: 'GhostEditor' } as const;

export function ExercisesScreen({ navigation }: ScreenProps<'Exercises'>): ReactElement {
  const { t } = useTranslation();
  const plansQuery = useDatabaseQuery(['plans'], listPlans);
  const [isChoosingPiece, setIsChoosingPiece] = useState(false);
  const [chosenType, setChosenType] = useState<PlanType | null>(null);
  // Until a tab is chosen, and again after an import, the tab of the newest plan is shown.
  const type = chosenType ?? plansQuery.data?.[0]?.content.type ?? 'intervals';

  function openImport(): void {
    setChosenType(null);
    navigation.navigate('PlanImport');
  }

  function startPiece(goal: Goal): void {
    setIsChoosingPiece(false);
    navigation.navigate('StartExercise', {
      exercise: { type: 'piece', planId: null, name: '', goal },
    });
  }

  const actions = (
    <>
      <IconButton icon={Download} label={t('plans.import.title')} onPress={openImport} />
      <IconButton
        icon={Plus}
        label={t('plans.new')}
        variant="primary"
        onPress={() => navigation.navigate(EDITOR_ROUTES[type])}
      />
    </>
  );

  return (
    <>
      <TwoPaneListScreen
        title={t('plans.title')}
        onBack={navigation.goBack}
        actions={actions}
        overview={
          <SinglePieces onStart={startPiece} onChooseOther={() => setIsChoosingPiece(true)} />
        }
        renderList={listProps => (
          <QueryState query={plansQuery}>
            {plans => (
              <PlanList
                {...listProps}
                plans={plans}
                type={type}
                onChangeType={setChosenType}
                onOpenEditor={source => navigation.navigate(EDITOR_ROUTES[type], source)}
              />
            )}
          </QueryState>
        )}
      />
      <CustomPieceSheet
        isVisible={isChoosingPiece}
        onStart={startPiece}
        onClose={() => setIsChoosingPiece(false)}
      />
    </>
  );
}
