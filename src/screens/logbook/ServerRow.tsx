import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { useLogbookState } from './useLogbook';

interface ServerRowProps {
  onPress(): void;
}

export function ServerRow({ onPress }: ServerRowProps): ReactElement {
  const { t } = useTranslation();
  const { serverUrl } = useLogbookState();
  return (
    <ListRow
      icon={Server}
      title={t('logbook.server.label')}
      subtitle={serverUrl ?? t('logbook.server.notSet')}
      onPress={onPress}
    />
  );
}
