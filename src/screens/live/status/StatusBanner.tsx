import { useNavigation } from '@react-navigation/native';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Flag from 'lucide-react-native/icons/flag';
import Play from 'lucide-react-native/icons/play';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, type Glyph } from '../../../components';
import type { Tone } from '../../../theme';
import type { LiveStatus } from './liveStatus';
import { ReconnectCountdown } from './ReconnectCountdown';

type BannerStatus = Exclude<LiveStatus, 'recording'>;

interface StatusBannerProps {
  status: BannerStatus;
}

const STATUS_APPEARANCES: Record<BannerStatus, { tone: Tone; icon: Glyph }> = {
  waiting: { tone: 'accent', icon: Play },
  noData: { tone: 'warning', icon: TriangleAlert },
  searching: { tone: 'warning', icon: BluetoothSearching },
  reconnecting: { tone: 'warning', icon: BluetoothSearching },
  disconnected: { tone: 'danger', icon: BluetoothOff },
  saveFailing: { tone: 'danger', icon: TriangleAlert },
  finishing: { tone: 'success', icon: Flag },
};

export function StatusBanner({ status }: StatusBannerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trailingElements: Partial<Record<BannerStatus, ReactNode>> = {
    reconnecting: <ReconnectCountdown />,
    noData: (
      <Button
        isCompact
        variant="secondary"
        label={t('live.status.help')}
        onPress={() => navigation.navigate('Help')}
      />
    ),
    disconnected: (
      <Button
        isCompact
        label={t('live.status.connect')}
        onPress={() => navigation.navigate('Connect', { next: 'back' })}
      />
    ),
  };
  return (
    <Banner
      {...STATUS_APPEARANCES[status]}
      title={t(`live.status.${status}.title`)}
      message={t(`live.status.${status}.message`)}
      trailing={trailingElements[status]}
    />
  );
}
