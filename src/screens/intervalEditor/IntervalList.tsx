import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Divider, FieldMessage, Icon, IconButton, ListCard } from '../../components';
import type { Interval } from '../../domain/exercise';
import { spacing } from '../../theme';
import { GoalTypeControl } from '../shared/planEditing/GoalTypeControl';
import { IntervalRow } from '../shared/plans/IntervalRow';
import { useLimitText } from '../shared/plans/useLimitText';
import type { IntervalsEditorProps } from './EqualRepeatsFields';
import { IntervalFields } from './IntervalFields';

/** Lists the intervals; one at a time opens to show its fields. */
export function IntervalList({
  intervals,
  maxCount,
  onChange,
}: IntervalsEditorProps): ReactElement {
  const { t } = useTranslation();
  const { formatLimit } = useLimitText();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const lastIndex = intervals.length - 1;
  const isAtMaxCount = intervals.length >= maxCount;

  function spliceIntervals(index: number, deleteCount: number, inserted: Interval[]): void {
    onChange([...intervals.slice(0, index), ...inserted, ...intervals.slice(index + deleteCount)]);
  }

  function duplicateInterval(index: number): void {
    spliceIntervals(index, 0, [intervals[index]]);
    setOpenIndex(index + 1);
  }

  function moveInterval(index: number, adjacentIndex: number): void {
    const firstIndex = Math.min(index, adjacentIndex);
    spliceIntervals(firstIndex, 2, [intervals[firstIndex + 1], intervals[firstIndex]]);
    setOpenIndex(adjacentIndex);
  }

  function removeInterval(index: number): void {
    spliceIntervals(index, 1, []);
    setOpenIndex(null);
  }

  function renderFields(interval: Interval, index: number): ReactElement {
    const changeInterval = (changes: Partial<Interval>): void =>
      spliceIntervals(index, 1, [{ ...interval, ...changes }]);
    return (
      <>
        <GoalTypeControl goal={interval} isRaised onChange={changeInterval} />
        <IntervalFields interval={interval} hasRest={index < lastIndex} onChange={changeInterval} />
        <Divider />
        <View style={styles.toolbar}>
          <IconButton
            icon={ArrowUp}
            label={t('plans.editor.moveUp')}
            variant="secondary"
            isDisabled={index === 0}
            onPress={() => moveInterval(index, index - 1)}
          />
          <IconButton
            icon={ArrowDown}
            label={t('plans.editor.moveDown')}
            variant="secondary"
            isDisabled={index === lastIndex}
            onPress={() => moveInterval(index, index + 1)}
          />
          <View style={styles.spacer} />
          <IconButton
            icon={Copy}
            label={t('common.actions.duplicate')}
            variant="secondary"
            isDisabled={isAtMaxCount}
            onPress={() => duplicateInterval(index)}
          />
          <IconButton
            icon={Trash}
            label={t('common.actions.delete')}
            variant="danger"
            isDisabled={lastIndex === 0}
            onPress={() => removeInterval(index)}
          />
        </View>
      </>
    );
  }

  return (
    <>
      <ListCard>
        {intervals.map((interval, index) => {
          const isOpen = index === openIndex;
          return (
            <View key={index}>
              <IntervalRow
                intervals={intervals}
                index={index}
                trailing={
                  <Icon icon={isOpen ? ChevronUp : ChevronDown} size={18} color="textSecondary" />
                }
                onPress={() => setOpenIndex(isOpen ? null : index)}
              />
              {isOpen && renderFields(interval, index)}
            </View>
          );
        })}
      </ListCard>
      <Button
        label={t('plans.editor.add')}
        icon={Plus}
        variant="secondary"
        isDisabled={isAtMaxCount}
        onPress={() => duplicateInterval(lastIndex)}
      />
      {isAtMaxCount && <FieldMessage hint={formatLimit('stepCount')} align="center" />}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: spacing.xs, paddingVertical: spacing.sm },
  spacer: { flex: 1 },
});
