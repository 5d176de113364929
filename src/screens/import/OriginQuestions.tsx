import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Divider, SegmentedControl } from '../../components';
import { MACHINE_TYPES } from '../../domain/workout';
import { useFormat } from '../../i18n/format';
import type { FileAnswers, FilePlan } from '../../services/files/import/importPlan';
import { DateSheet } from './DateSheet';

interface OriginQuestionsProps {
  question: FilePlan['question'];
  answers: FileAnswers;
  onAnswer(changes: FileAnswers): void;
}

/** Asks for the machine and the date, where the file does not state them. */
export function OriginQuestions({
  question,
  answers,
  onAnswer,
}: OriginQuestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, getMachineName } = useFormat();
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const { machineType = 'rower', localDate } = answers;
  if (question === 'nothing') {
    return null;
  }
  const machineTypes = MACHINE_TYPES.filter(type => question !== 'rowerOrSki' || type !== 'bike');

  return (
    <>
      <Divider />
      <AppText variant="captionStrong">{t('files.questions.machine')}</AppText>
      <SegmentedControl
        isRaised
        label={t('files.questions.machine')}
        options={machineTypes.map(value => ({ value, label: getMachineName(value) }))}
        value={machineType}
        onChange={value => onAnswer({ machineType: value })}
      />
      {question === 'machineAndDate' && (
        <>
          <AppText variant="captionStrong">{t('files.questions.date')}</AppText>
          <Button
            variant="secondary"
            icon={CalendarDays}
            label={localDate ? formatDate(localDate) : t('files.questions.chooseDate')}
            onPress={() => setIsChoosingDate(true)}
          />
        </>
      )}
      {isChoosingDate && (
        <DateSheet
          value={localDate}
          onSelect={date => onAnswer({ localDate: date })}
          onClose={() => setIsChoosingDate(false)}
        />
      )}
    </>
  );
}
