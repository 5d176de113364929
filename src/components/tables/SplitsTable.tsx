import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { appendSplitRow, type SplitRow } from '../../domain/splitRows';
import type { MachineType, Split } from '../../domain/workout';
import { useFormat, type Formatter } from '../../i18n/format';
import { AppText } from '../common/AppText';
import { Icon } from '../icons/Icon';
import { DataTable, type DataTableProps } from './DataTable';
import type { RowDecoration } from './TableRow';
import { getTargetTone, useSplitColumns } from './useSplitColumns';
import { useSplitRows } from './useSplitRows';

interface SplitsTableProps extends Pick<DataTableProps<SplitRow>, 'maxFontSize' | 'isScrollable'> {
  splits: readonly Split[];
  machineType: MachineType;
  /** The split in progress, which follows `splits` in a scrollable table. */
  currentSplit?: Split | null;
}

function getSplitKey({ split }: SplitRow): string {
  return String(split.index);
}

function listNotes({ split, rest }: SplitRow, format: Formatter, t: TFunction): string[] {
  const { formatClock, formatDistance, formatDuration } = format;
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

function getSplitDecoration(row: SplitRow, format: Formatter, t: TFunction): RowDecoration {
  const { isTargetMet } = row.split;
  const notes = listNotes(row, format, t);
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

/** A rest is a note under its interval, so it stays with that interval in every sort order. */
export function SplitsTable({
  splits,
  machineType,
  currentSplit = null,
  ...tableProps
}: SplitsTableProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const closedRows = useSplitRows(splits);
  const rows = useMemo(
    () => (currentSplit ? appendSplitRow(closedRows, currentSplit) : closedRows),
    [closedRows, currentSplit],
  );
  const columns = useSplitColumns(rows, machineType);
  const getDecoration = useCallback(
    (row: SplitRow) => getSplitDecoration(row, format, t),
    [format, t],
  );

  return (
    <DataTable
      {...tableProps}
      label={t('common.table.splits')}
      columns={columns}
      rows={closedRows}
      currentRow={currentSplit && rows[rows.length - 1]}
      getKey={getSplitKey}
      getDecoration={getDecoration}
      hasMarks={rows.some(({ split }) => split.targetValue !== null)}
    />
  );
}
