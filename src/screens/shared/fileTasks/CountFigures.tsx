import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureStrip } from '../../../components';
import { useFormat } from '../../../i18n/format';
import { useWindowClass, type Tone } from '../../../theme';

export const COUNTED_ACTIONS = ['add', 'enrich', 'skip'] as const;

interface CountFiguresProps {
  counts: Record<(typeof COUNTED_ACTIONS)[number], number>;
  labelColor?: Tone;
}

/** How many workouts of an import or a restore are new, gain detail, or are stored already. */
export function CountFigures({ counts, labelColor }: CountFiguresProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { isNarrow } = useWindowClass();
  const figures = COUNTED_ACTIONS.map(action => ({
    label: t(`files.counts.${action}`),
    value: formatNumber(counts[action]),
  }));
  return (
    <FigureStrip
      figures={figures}
      columnCount={figures.length}
      size={isNarrow ? 26 : 32}
      labelColor={labelColor}
    />
  );
}
