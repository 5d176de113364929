import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText, Card } from '../../components';
import type { RefusedFile } from '../../services/files/import/importFiles';
import type { FileAnswers } from '../../services/files/import/importPlan';
import { spacing } from '../../theme';
import { describeFileError } from '../shared/fileTasks/describeFileError';
import type { PaneListProps } from '../shared/TwoPaneScreen';
import { FileCard } from './FileCard';
import { FileFormats } from './FileFormats';
import { FileHeading } from './FileHeading';
import type { Selection } from './useImport';

interface FileListProps extends PaneListProps {
  selection: Selection;
  onAnswer(fileIndex: number, changes: FileAnswers): void;
}

/** Lists the files with questions, the refused files and the others. */
export function FileList({
  selection,
  onAnswer,
  header,
  contentContainerStyle,
}: FileListProps): ReactElement {
  const { t } = useTranslation();
  const { readable, refused, answers, plans, results } = selection;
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
      contentContainerStyle={[contentContainerStyle, styles.stack]}
      ListHeaderComponent={header ? <View style={styles.stack}>{header}</View> : undefined}
      ListFooterComponent={readable.length === 0 ? <FileFormats /> : undefined}
    />
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.gap },
});
