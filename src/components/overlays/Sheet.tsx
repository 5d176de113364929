import type { ReactElement } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { useDirection } from '../common/direction';
import { DirectionView } from '../common/DirectionView';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export interface SheetProps extends SheetPanelProps {
  isVisible: boolean;
}

/**
 * A bottom sheet, or a centred dialog on a tablet. It unmounts without a native transition, because
 * iOS cannot present the next modal while one is being dismissed, and one sheet often opens another.
 */
export function Sheet({ isVisible, ...panelProps }: SheetProps): ReactElement | null {
  const direction = useDirection();
  if (!isVisible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={panelProps.title}
      onRequestClose={panelProps.onClose}
    >
      <DirectionView direction={direction} style={styles.root}>
        <SheetPanel {...panelProps} />
      </DirectionView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
