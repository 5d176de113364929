import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components';
import type { Effort } from '../../../domain/efforts';

const STRETCH_MARK = '*';

interface StretchNoteProps {
  efforts: readonly Effort[];
}

/** Appends the mark that `StretchNote` explains, if `effort` is part of a longer workout. */
export function markStretch(title: string, effort: Effort): string {
  return effort.isStretch ? title + STRETCH_MARK : title;
}

export function StretchNote({ efforts }: StretchNoteProps): ReactElement | null {
  const { t } = useTranslation();
  if (!efforts.some(effort => effort.isStretch)) {
    return null;
  }
  return (
    <AppText variant="small" color="textSecondary">
      {`${STRETCH_MARK} ${t('progress.stretch')}`}
    </AppText>
  );
}
