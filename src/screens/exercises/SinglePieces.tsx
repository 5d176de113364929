import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FittedText, GridTile, SectionLabel, TileGrid } from '../../components';
import { STANDARD_PIECES } from '../../data/starterPlans';
import type { Goal } from '../../domain/exercise';
import { useFormat } from '../../i18n/format';
import { GoalTile } from '../shared/planEditing/GoalTile';
import { useHasTwoPanes } from '../shared/TwoPaneScreen';

interface SinglePiecesProps {
  onStart(goal: Goal): void;
  onChooseOther(): void;
}

export function SinglePieces({ onStart, onChooseOther }: SinglePiecesProps): ReactElement {
  const { t } = useTranslation();
  const { formatGoal } = useFormat();
  const hasTwoPanes = useHasTwoPanes();
  return (
    <>
      <SectionLabel title={t('plans.piece.title')} />
      <TileGrid columnCount={hasTwoPanes ? 2 : 4}>
        {STANDARD_PIECES.map(goal => (
          <GoalTile
            key={`${goal.type}-${goal.value}`}
            goal={goal}
            label={t('plans.startNamed', { name: formatGoal(goal) })}
            onPress={() => onStart(goal)}
          />
        ))}
        <GridTile label={t('plans.piece.other')} onPress={onChooseOther}>
          <FittedText variant="captionStrong" color="accent" align="center">
            {t('plans.piece.other')}
          </FittedText>
        </GridTile>
      </TileGrid>
    </>
  );
}
