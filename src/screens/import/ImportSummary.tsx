import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, FittedText, HeroCard } from '../../components';
import type { ActionCounts } from '../../services/files/import/importPlan';
import { CountFigures } from '../shared/fileTasks/CountFigures';
import { useHasTwoPanes } from '../shared/TwoPaneScreen';

interface ImportSummaryProps {
  title: string;
  counts: ActionCounts;
}

export function ImportSummary({ title, counts }: ImportSummaryProps): ReactElement {
  const { t } = useTranslation();
  const areFilesBelow = !useHasTwoPanes();
  const isEmpty = counts.add + counts.enrich + counts.skip === 0;
  return (
    <HeroCard>
      <FittedText variant="heading" role="heading" aria-level={2} aria-live="polite">
        {title}
      </FittedText>
      {isEmpty && areFilesBelow ? (
        <AppText>{t('files.import.seeBelow')}</AppText>
      ) : (
        <CountFigures counts={counts} labelColor="textPrimary" />
      )}
    </HeroCard>
  );
}
