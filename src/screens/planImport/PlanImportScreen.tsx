import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ButtonRow, Card, TextField } from '../../components';
import type { PlanContent } from '../../domain/plan';
import {
  MAX_PLAN_FILE_BYTES,
  parsePlanFile,
  parsePlanText,
  type PlanFileProblem,
  type PlanFileResult,
} from '../../domain/planFile';
import type { ScreenProps } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';
import { useLimitText } from '../shared/plans/useLimitText';
import { TwoPaneScreen } from '../shared/TwoPaneScreen';
import { PlanPreview } from './PlanPreview';

export function PlanImportScreen({ navigation }: ScreenProps<'PlanImport'>): ReactElement {
  const { t } = useTranslation();
  const { fileAccess } = useStores().services;
  const { formatViolation } = useLimitText();
  const [text, setText] = useState('');
  const [plan, setPlan] = useState<PlanContent | null>(null);
  const [error, setError] = useState<string | null>(null);

  function formatProblem(problem: PlanFileProblem): string {
    switch (problem.cause) {
      case 'outOfRange':
        return formatViolation(problem.violation);
      case 'invalidField':
        return t('plans.import.problems.invalidField', { field: problem.field });
      default:
        return t(`plans.import.problems.${problem.cause}`);
    }
  }

  function showResult(result: PlanFileResult): void {
    setPlan('plan' in result ? result.plan : null);
    setError('problem' in result ? formatProblem(result.problem) : null);
  }

  async function pickFile(): Promise<void> {
    try {
      const [file] = await fileAccess.pickFiles({ allowMultiple: false });
      if (file !== undefined) {
        showResult(parsePlanFile(await file.readBytes(0, MAX_PLAN_FILE_BYTES + 1)));
      }
    } catch {
      setError(t('plans.import.problems.unreadable'));
    }
  }

  if (plan !== null) {
    return <PlanPreview plan={plan} onChooseAnother={() => setPlan(null)} />;
  }

  const footer = (
    <ButtonRow>
      <Button
        label={t('plans.import.file')}
        icon={FolderOpen}
        variant="secondary"
        onPress={pickFile}
      />
      <Button
        label={t('plans.import.check')}
        isDisabled={text.trim() === ''}
        onPress={() => showResult(parsePlanText(text))}
      />
    </ButtonRow>
  );
  const banner =
    error === null ? (
      <Banner
        tone="accent"
        icon={Download}
        title={t('plans.import.intro')}
        message={t('plans.import.hint')}
      />
    ) : (
      <Banner tone="danger" icon={TriangleAlert} title={t('plans.import.failed')} message={error} />
    );
  return (
    <TwoPaneScreen
      title={t('plans.import.title')}
      onBack={navigation.goBack}
      overview={banner}
      footer={footer}
    >
      <Card>
        <TextField
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          label={t('plans.import.text')}
          value={text}
          onChangeText={nextText => {
            setText(nextText);
            setError(null);
          }}
        />
      </Card>
    </TwoPaneScreen>
  );
}
