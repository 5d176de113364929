import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureStrip } from '../../../components';
import { useFormat } from '../../../i18n/format';
import type { Tone } from '../../../theme';

export const COUNTED_ACTIONS = ['add', 'enrich', 'skip'] as const;

interface CountFiguresProps {
  counts: Record<(typeof COUNTED_ACTIONS)[number], number>;
  labelColor?: Tone;
}

/** How many workouts of an import or a restore are new, gain detail, or are stored already. */
export function CountFigures({ counts, labelColor }: CountFiguresProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const figures = COUNTED_ACTIONS.map(action => ({
    label: t(`files.counts.${action}`),
    value: formatNumber(counts[action]),
  }));
  return <FigureStrip figures={figures} size={36} labelColor={labelColor} />;
}
