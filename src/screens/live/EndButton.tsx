import { StackActions, useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, IconButton } from '../../components';
import { useStores } from '../../stores/StoresContext';
import { useLiveSelector } from './useLiveSelector';

/** Ends the workout after a confirmation. Before the first stroke it leaves the screen instead. */
export function EndButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { live } = useStores();
  const isRecording = useLiveSelector(state => state.phase !== 'idle');
  const [step, setStep] = useState<'none' | 'confirming' | 'ending'>('none');

  // Android's Back asks like the button does. Every other way out leaves the recording running.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (event.data.action.type === 'GO_BACK' && live.getState().phase !== 'idle') {
          event.preventDefault();
          setStep('confirming');
        }
      }),
    [navigation, live],
  );

  async function endWorkout(): Promise<void> {
    setStep('ending');
    const savedWorkoutId = await live.endWorkout();
    setStep('none');
    // A saved workout leads to Summary through `useWorkoutNavigation`.
    if (savedWorkoutId === null && navigation.isFocused()) {
      navigation.dispatch(StackActions.pop());
    }
  }

  if (!isRecording && step !== 'ending') {
    return <IconButton icon={X} label={t('common.actions.close')} onPress={navigation.goBack} />;
  }
  return (
    <>
      <Button
        isCompact
        variant="danger"
        label={t('live.end')}
        isBusy={step === 'ending'}
        onPress={() => setStep('confirming')}
      />
      <ConfirmDialog
        isDestructive
        isVisible={step === 'confirming'}
        title={t('live.endDialog.title')}
        message={t('live.endDialog.message')}
        confirmLabel={t('live.endDialog.confirm')}
        cancelLabel={t('live.endDialog.cancel')}
        onConfirm={endWorkout}
        onCancel={() => setStep('none')}
      />
    </>
  );
}
