import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, SectionLabel } from '../../components';
import type { EffortScope, StoredEffort } from '../../db/efforts';
import { useToday } from '../../stores/useToday';
import { StretchNote } from '../shared/progress/StretchNote';
import { BestRow } from './BestRow';

interface BestsListProps {
  scope: EffortScope;
  bests: StoredEffort[];
}

/** More rows than a phone shows under the cards above the list. */
const FIRST_PAINT_ROW_COUNT = 4;

export function BestsList({ scope, bests }: BestsListProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const rowLimit = useDeferredValue(Infinity, FIRST_PAINT_ROW_COUNT);
  return (
    <>
      <SectionLabel title={t('progress.bests')} />
      <ListCard>
        {bests.slice(0, rowLimit).map(best => (
          <BestRow key={best.lengthId} {...scope} best={best} today={today} />
        ))}
        {bests.length === 0 && <ListRow title={t('progress.noBests')} />}
      </ListCard>
      <StretchNote efforts={bests} />
    </>
  );
}
