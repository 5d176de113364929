import Activity from 'lucide-react-native/icons/activity';
import FileCode from 'lucide-react-native/icons/file-code';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { ListRow, Sheet } from '../../../components';
import { getWorkoutDetail } from '../../../db/workoutDetails';
import { getWorkout } from '../../../db/workouts';
import {
  createWorkoutFile,
  EXPORT_FORMATS,
  type ExportFormat,
} from '../../../services/files/export/outgoingFiles';
import { useStores } from '../../../stores/StoresContext';
import { useDatabaseQuery } from '../../../stores/useDatabaseQuery';
import { useTheme } from '../../../theme';
import { ExportFailureBanner } from './ExportFailureBanner';
import { useFileExport } from './useFileExport';

const FORMAT_ICONS = { fit: Activity, tcx: FileCode, csv: FileSpreadsheet };

interface WorkoutExportSheetProps {
  workoutId: string;
  isVisible: boolean;
  onClose(): void;
}

export function WorkoutExportSheet({
  workoutId,
  isVisible,
  onClose,
}: WorkoutExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { database } = useStores();
  const fileExport = useFileExport();
  const [chosenFormat, setChosenFormat] = useState<ExportFormat | null>(null);
  const { data: workout } = useDatabaseQuery(
    ['exportedWorkout', workoutId],
    source => getWorkout(source, workoutId),
    { enabled: isVisible },
  );
  const isBusy = fileExport.progress !== null;

  async function exportWorkout(format: ExportFormat): Promise<void> {
    setChosenFormat(format);
    // The sheet stays open meanwhile: iOS presents the share sheet from it.
    const isFinished = await fileExport.shareFile(async checkpoint => {
      const detail = await getWorkoutDetail(database, workoutId);
      if (detail === null) {
        throw new Error(`No workout has the id ${workoutId}`);
      }
      return createWorkoutFile(detail, format, checkpoint);
    });
    if (isFinished) {
      onClose();
    }
  }

  function closeSheet(): void {
    fileExport.reset();
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={t('files.export.title')} onClose={closeSheet}>
      {fileExport.hasFailed && <ExportFailureBanner />}
      <View>
        {EXPORT_FORMATS.map(format => {
          const isUnavailable = format === 'csv' && workout?.sampleCount === 0;
          return (
            <ListRow
              key={format}
              icon={FORMAT_ICONS[format]}
              title={format.toUpperCase()}
              subtitle={t(`files.export.${isUnavailable ? 'csvUnavailable' : format}`)}
              trailing={
                isBusy && format === chosenFormat ? (
                  <ActivityIndicator
                    aria-label={t('files.export.preparing')}
                    color={colors.accent}
                  />
                ) : undefined
              }
              isDisabled={isBusy || isUnavailable}
              onPress={() => exportWorkout(format)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
