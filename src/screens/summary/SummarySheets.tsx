import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu, ConfirmDialog, TextEditSheet, useToast } from '../../components';
import { deleteWorkout, updateWorkoutText } from '../../db/workouts';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, type Workout } from '../../domain/workout';
import { getIsoTimestamp } from '../../services/platform/Clock';
import { useStores } from '../../stores/StoresContext';
import { WorkoutExportSheet } from '../shared/export/WorkoutExportSheet';

export type SummarySheetName = 'menu' | 'name' | 'note' | 'export' | 'delete';

interface SummarySheetsProps {
  workout: Workout;
  title: string;
  openSheet: SummarySheetName | null;
  onOpenSheetChange(name: SummarySheetName | null): void;
}

export function SummarySheets({
  workout,
  title,
  openSheet,
  onOpenSheetChange,
}: SummarySheetsProps): ReactElement {
  const { t } = useTranslation();
  const { database, services } = useStores();
  const { showToast } = useToast();
  const navigation = useNavigation();

  function closeSheet(): void {
    onOpenSheetChange(null);
  }

  function saveText(changes: { name?: string; note?: string }): Promise<void> {
    return updateWorkoutText(database, workout.id, changes, getIsoTimestamp(services.clock));
  }

  const deletion = useMutation({
    mutationFn: () => deleteWorkout(database, workout.id),
    onSettled: closeSheet,
    onSuccess: () => {
      showToast(t('summary.delete.done'));
      navigation.goBack();
    },
    onError: () => showToast(t('summary.delete.error'), 'danger'),
  });

  return (
    <>
      <ActionMenu
        isVisible={openSheet === 'menu'}
        title={title}
        onClose={closeSheet}
        actions={[
          {
            label: t('common.actions.rename'),
            icon: Type,
            onPress: () => onOpenSheetChange('name'),
          },
          {
            label: t('common.actions.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: () => onOpenSheetChange('delete'),
          },
        ]}
      />
      <TextEditSheet
        isVisible={openSheet === 'name'}
        title={t('common.actions.rename')}
        label={t('summary.name.label')}
        initialValue={workout.name}
        placeholder={title}
        maxLength={MAX_NAME_LENGTH}
        onSave={name => saveText({ name })}
        onClose={closeSheet}
      />
      <TextEditSheet
        isVisible={openSheet === 'note'}
        title={title}
        label={t('summary.note.label')}
        initialValue={workout.note}
        placeholder={t('summary.note.placeholder')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        onSave={note => saveText({ note })}
        onClose={closeSheet}
      />
      <ConfirmDialog
        isVisible={openSheet === 'delete'}
        title={t('summary.delete.title')}
        message={t('summary.delete.message')}
        confirmLabel={t('common.actions.delete')}
        isDestructive
        isBusy={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onCancel={closeSheet}
      />
      <WorkoutExportSheet
        workoutId={workout.id}
        isVisible={openSheet === 'export'}
        onClose={closeSheet}
      />
    </>
  );
}
