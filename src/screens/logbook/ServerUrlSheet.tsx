import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextEditSheet } from '../../components';
import { MAX_SERVER_URL_LENGTH, parseServerUrl } from '../../services/logbook/serverUrl';
import { useStores } from '../../stores/StoresContext';
import { useLogbookState } from './useLogbook';

interface ServerUrlSheetProps {
  isVisible: boolean;
  onClose(): void;
}

export function ServerUrlSheet({ isVisible, onClose }: ServerUrlSheetProps): ReactElement {
  const { t } = useTranslation();
  const { logbook, services } = useStores();
  const { serverUrl, identity } = useLogbookState();
  const { isDevelopment } = services.buildConfig;

  function validateAddress(text: string): string | undefined {
    const parsed = parseServerUrl(text, isDevelopment);
    return 'problem' in parsed ? t(`logbook.server.${parsed.problem}`) : undefined;
  }

  return (
    <TextEditSheet
      isVisible={isVisible}
      title={t('logbook.title')}
      label={t('logbook.server.label')}
      hint={identity ? t('logbook.server.signOutHint') : t('logbook.server.hint')}
      initialValue={serverUrl ?? ''}
      placeholder="logbook.example.org"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_SERVER_URL_LENGTH}
      validate={validateAddress}
      onSave={logbook.setServerUrl}
      onClose={onClose}
    />
  );
}
