import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { Glyph } from '../../components';
import type { SyncState } from '../../domain/workout';
import type { Tone } from '../../theme';

interface SyncStateDisplay {
  icon: Glyph;
  tone: Tone;
  /** The state is written out even in a list. */
  needsAttention: boolean;
}

export const SYNC_STATE_DISPLAYS: Record<Exclude<SyncState, 'never'>, SyncStateDisplay> = {
  local: { icon: Smartphone, tone: 'textSecondary', needsAttention: false },
  pending: { icon: CloudUpload, tone: 'warning', needsAttention: true },
  synced: { icon: CloudCheck, tone: 'success', needsAttention: false },
  failed: { icon: CloudAlert, tone: 'danger', needsAttention: true },
  duplicate: { icon: CloudCheck, tone: 'textSecondary', needsAttention: false },
};
