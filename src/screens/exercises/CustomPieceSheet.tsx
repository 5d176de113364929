import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../components';
import type { Goal } from '../../domain/exercise';
import { GoalFields } from '../shared/planEditing/GoalFields';

interface CustomPieceSheetProps {
  isVisible: boolean;
  onStart(goal: Goal): void;
  onClose(): void;
}

const INITIAL_GOAL: Goal = { type: 'distance', value: 6000 };

export function CustomPieceSheet({ onStart, ...sheetProps }: CustomPieceSheetProps): ReactElement {
  const { t } = useTranslation();
  const [goal, setGoal] = useState(INITIAL_GOAL);
  return (
    <Sheet
      {...sheetProps}
      title={t('plans.piece.title')}
      footer={
        <Button label={t('common.actions.start')} icon={Play} onPress={() => onStart(goal)} />
      }
    >
      <GoalFields goal={goal} onChange={setGoal} />
    </Sheet>
  );
}
