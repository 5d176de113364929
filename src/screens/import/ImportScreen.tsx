import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, ButtonRow, Card, IconTile, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { countActions } from '../../services/files/import/importPlan';
import { spacing } from '../../theme';
import { describeFileError } from '../shared/fileTasks/describeFileError';
import { ImportHero } from '../shared/fileTasks/ImportHero';
import { TaskProgress } from '../shared/fileTasks/TaskProgress';
import { TwoPaneListScreen, TwoPaneScreen, useHasTwoPanes } from '../shared/TwoPaneScreen';
import { FileFormats } from './FileFormats';
import { FileList } from './FileList';
import { ImportSummary } from './ImportSummary';
import { useImport } from './useImport';

const PROGRESS_CARD_MAX_WIDTH = 440;

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation();
  const hasTwoPanes = useHasTwoPanes();
  const flow = useImport();
  const { selection, activity, failure } = flow;
  const headerProps = { title: t('files.import.title'), onBack: navigation.goBack };
  const failureBanner = failure !== null && (
    <Banner
      tone="danger"
      icon={TriangleAlert}
      title={t('files.import.failed')}
      message={describeFileError(failure, t)}
    />
  );

  if (activity !== null) {
    return (
      <Screen {...headerProps} isWide={hasTwoPanes}>
        <Card style={styles.progressCard}>
          <View style={styles.progressIcon}>
            <IconTile icon={activity.name === 'reading' ? FolderOpen : Download} size={64} />
          </View>
          <TaskProgress
            label={t(`files.import.${activity.name}`)}
            progress={activity.progress}
            onCancel={flow.cancel}
          />
        </Card>
      </Screen>
    );
  }

  if (selection === null) {
    const introduction = (
      <>
        {failureBanner}
        <ImportHero message={t('files.import.intro')} />
      </>
    );
    return (
      <TwoPaneScreen
        {...headerProps}
        overview={introduction}
        footer={
          <Button icon={FolderOpen} label={t('files.import.choose')} onPress={flow.chooseFiles} />
        }
      >
        <FileFormats />
      </TwoPaneScreen>
    );
  }

  const { plans, results } = selection;
  // Only the files that will be stored, or were, count.
  const counts = countActions(
    plans.filter((plan, index) => (results ? results[index].status === 'stored' : plan.isReady)),
  );
  const hasChanges = counts.add + counts.enrich > 0;
  const hasQuestions = plans.some(plan => !plan.isReady);

  function getSummaryTitle(): string {
    if (results !== null) {
      const isStopped = results.some(({ status }) => status === 'cancelled' || status === 'failed');
      return t(isStopped ? 'files.import.stopped' : 'files.import.finished');
    }
    if (hasQuestions) {
      return t('files.questions.needsAnswer');
    }
    return t(hasChanges ? 'files.import.found' : 'files.import.nothingNew');
  }

  const footer = (
    <ButtonRow>
      <Button
        variant={results === null && !hasChanges && !hasQuestions ? 'primary' : 'secondary'}
        label={t('files.import.chooseOther')}
        onPress={flow.chooseFiles}
      />
      {results === null && (hasChanges || hasQuestions) && (
        <Button
          label={t('files.import.confirm')}
          isDisabled={!hasChanges}
          onPress={flow.confirmImport}
        />
      )}
      {results !== null && (
        <Button label={t('files.import.viewHistory')} onPress={() => navigation.popTo('History')} />
      )}
    </ButtonRow>
  );

  return (
    <TwoPaneListScreen
      {...headerProps}
      overview={
        <>
          {failureBanner}
          <ImportSummary title={getSummaryTitle()} counts={counts} />
        </>
      }
      footer={footer}
      renderList={listProps => (
        <FileList {...listProps} selection={selection} onAnswer={flow.answerQuestion} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  progressCard: {
    width: '100%',
    maxWidth: PROGRESS_CARD_MAX_WIDTH,
    margin: 'auto',
    padding: spacing.xl,
    gap: spacing.lg,
  },
  progressIcon: { alignSelf: 'center' },
});
