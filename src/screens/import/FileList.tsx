import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AppText, Card, HeroCard } from '../../components';
import type { RefusedFile } from '../../services/files/import/importFiles';
import type { ActionCounts, FileAnswers, FilePlan } from '../../services/files/import/importPlan';
import { spacing } from '../../theme';
import { CountFigures } from '../shared/fileTasks/CountFigures';
import { describeFileError } from '../shared/fileTasks/describeFileError';
import { FileCard } from './FileCard';
import { FileHeading } from './FileHeading';
import type { Selection } from './useImport';

interface FileListProps {
  title: string;
  counts: ActionCounts;
  selection: Selection;
  plans: FilePlan[];
  onAnswer(fileIndex: number, changes: FileAnswers): void;
}

/** The totals, then the files with questions, the refused files and the others. */
export function FileList({
  title,
  counts,
  selection,
  plans,
  onAnswer,
}: FileListProps): ReactElement {
  const { t } = useTranslation();
  const { readable, refused, answers, results } = selection;
  // The order is fixed at mount, so that a card stays in place while its questions are answered.
  const [items] = useState(() => {
    const fileIndexes = [...readable.keys()];
    return [
      ...fileIndexes.filter(index => !plans[index].isReady),
      ...refused,
      ...fileIndexes.filter(index => plans[index].isReady),
    ];
  });

  /** A number is an index into `readable`. */
  function renderFile(item: RefusedFile | number): ReactElement {
    if (typeof item === 'number') {
      return (
        <FileCard
          file={readable[item]}
          plan={plans[item]}
          answers={answers[item]}
          status={results?.[item].status}
          onAnswer={changes => onAnswer(item, changes)}
        />
      );
    }
    return (
      <Card aria-label={item.name}>
        <FileHeading icon={FileX} tone="danger" name={item.name} />
        <AppText color="danger">{describeFileError(item.error, t)}</AppText>
      </Card>
    );
  }

  return (
    <FlatList
      data={items}
      extraData={selection}
      renderItem={({ item }) => renderFile(item)}
      keyExtractor={(_, index) => String(index)}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <HeroCard>
          <AppText variant="heading" role="heading" aria-level={2} aria-live="polite">
            {title}
          </AppText>
          {counts.add + counts.enrich + counts.skip > 0 ? (
            <CountFigures counts={counts} labelColor="textPrimary" />
          ) : (
            <AppText>{t('files.import.seeBelow')}</AppText>
          )}
        </HeroCard>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingBottom: spacing.sm },
});
