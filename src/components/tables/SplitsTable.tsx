import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createSplitRows, type SplitRow } from '../../domain/splitRows';
import type { MachineType, Split } from '../../domain/workout';
import { useFormat } from '../../i18n/format';
import { AppText } from '../common/AppText';
import { Icon } from '../icons/Icon';
import { DataTable, type DataTableProps } from './DataTable';
import type { RowDecoration } from './TableRow';
import { getTargetTone, useSplitColumns } from './useSplitColumns';

interface SplitsTableProps extends Pick<DataTableProps<SplitRow>, 'isLarge' | 'isScrollable'> {
  splits: readonly Split[];
  machineType: MachineType;
  /** `Split.index` of the split in progress. */
  currentIndex?: number;
}

/** A rest is a note under its interval, so it stays with that interval in every sort order. */
export function SplitsTable({
  splits,
  machineType,
  currentIndex,
  ...tableProps
}: SplitsTableProps): ReactElement {
  const { t } = useTranslation();
  const { formatClock, formatDistance, formatDuration } = useFormat();
  const rows = useMemo(() => createSplitRows(splits), [splits]);
  const columns = useSplitColumns(rows, machineType, currentIndex);

  function listNotes({ split, rest }: SplitRow): string[] {
    const notes: string[] = [];
    if (split.role !== 'work') {
      notes.push(t(`common.roles.${split.role}`));
    }
    if (split.targetValue !== null) {
      const formatTarget = split.targetType === 'time' ? formatDuration : formatDistance;
      notes.push(t('common.table.target', { target: formatTarget(split.targetValue) }));
    }
    if (rest !== null) {
      const values = {
        time: formatClock(rest.timeTenths),
        distance: formatDistance(rest.distanceM),
      };
      notes.push(
        t(rest.distanceM > 0 ? 'common.table.restWithDistance' : 'common.table.rest', values),
      );
    }
    return notes;
  }

  function getDecoration(row: SplitRow): RowDecoration {
    const { isTargetMet } = row.split;
    const notes = listNotes(row);
    const verdicts =
      isTargetMet === null
        ? []
        : [t(isTargetMet ? 'common.table.targetMet' : 'common.table.targetMissed')];
    return {
      description: [...verdicts, ...notes].join(', '),
      mark: isTargetMet !== null && (
        <Icon icon={isTargetMet ? Check : X} size={15} color={getTargetTone(row.split)} />
      ),
      detail: notes.length > 0 && (
        <AppText variant="small" color="textSecondary">
          {notes.join(' · ')}
        </AppText>
      ),
    };
  }

  return (
    <DataTable
      {...tableProps}
      label={t('common.table.splits')}
      columns={columns}
      rows={rows}
      getKey={({ split }) => String(split.index)}
      getDecoration={getDecoration}
      hasMarks={splits.some(split => split.targetValue !== null)}
      isFollowingEnd={currentIndex !== undefined}
    />
  );
}
