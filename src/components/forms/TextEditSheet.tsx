import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Sheet } from '../overlays/Sheet';
import { TextField } from './TextField';

interface TextEditorProps extends Pick<
  TextInputProps,
  'placeholder' | 'maxLength' | 'multiline' | 'inputMode' | 'autoCapitalize' | 'autoCorrect'
> {
  title: string;
  label: string;
  initialValue: string;
  hint?: string;
  /** Returns an error message for the trimmed text, or undefined if it is valid. */
  validate?(text: string): string | undefined;
  /** Receives the trimmed text. If it rejects, the sheet stays open with an error. */
  onSave(text: string): unknown;
  onClose(): void;
}

interface TextEditSheetProps extends TextEditorProps {
  isVisible: boolean;
}

export function TextEditSheet({
  isVisible,
  ...editorProps
}: TextEditSheetProps): ReactElement | null {
  return isVisible ? <TextEditor {...editorProps} /> : null;
}

/** Mounted only while the sheet is open, so each opening starts from `initialValue`. */
function TextEditor({
  title,
  initialValue,
  validate,
  onSave,
  onClose,
  ...fieldProps
}: TextEditorProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState<string>();
  const [status, setStatus] = useState<'editing' | 'saving' | 'confirmingDiscard'>('editing');

  async function saveText(): Promise<void> {
    const validationError = validate?.(text.trim());
    setError(validationError);
    if (validationError !== undefined) {
      return;
    }
    setStatus('saving');
    try {
      await onSave(text.trim());
      onClose();
    } catch {
      setError(t('common.saveError'));
      setStatus('editing');
    }
  }

  function requestClose(): void {
    if (text === initialValue) {
      onClose();
    } else {
      setStatus('confirmingDiscard');
    }
  }

  const footer =
    status === 'confirmingDiscard' ? (
      <>
        <AppText variant="bodyStrong" role="alert">
          {t('common.discardChanges')}
        </AppText>
        <ButtonRow>
          <Button
            label={t('common.actions.keepEditing')}
            variant="secondary"
            onPress={() => setStatus('editing')}
          />
          <Button label={t('common.actions.discard')} variant="danger" onPress={onClose} />
        </ButtonRow>
      </>
    ) : (
      <Button label={t('common.actions.save')} isBusy={status === 'saving'} onPress={saveText} />
    );

  return (
    <Sheet isVisible title={title} onClose={requestClose} footer={footer}>
      <TextField
        {...fieldProps}
        autoFocus
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={fieldProps.multiline ? undefined : saveText}
      />
    </Sheet>
  );
}
