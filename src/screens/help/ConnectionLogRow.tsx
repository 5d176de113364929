import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, ListRow } from '../../components';
import type { ConnectionLogEntry, ConnectionLogType } from '../../db/connectionLog';
import { useFormat } from '../../i18n/format';

interface ConnectionLogRowProps {
  entry: ConnectionLogEntry;
  isDetailVisible: boolean;
}

function renderIcon(type: ConnectionLogType): ReactElement {
  switch (type) {
    case 'connected':
    case 'linkRestored':
      return <Icon icon={CircleCheck} color="success" />;
    case 'user':
    case 'inactivity':
      return <Icon icon={CircleMinus} color="textSecondary" />;
    default:
      return <Icon icon={TriangleAlert} color="warning" />;
  }
}

export function ConnectionLogRow({ entry, isDetailVisible }: ConnectionLogRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const epochMs = Date.parse(entry.occurredAt);
  return (
    <ListRow
      leading={renderIcon(entry.type)}
      title={t(`help.events.${entry.type}`)}
      subtitle={isDetailVisible ? (entry.detail ?? undefined) : undefined}
      trailing={
        <View style={styles.time}>
          <AppText variant="caption">{formatInstant(epochMs, 'timeWithSeconds')}</AppText>
          <AppText variant="small" color="textSecondary">
            {formatInstant(epochMs, 'dayMonth')}
          </AppText>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  time: { alignItems: 'flex-end' },
});
