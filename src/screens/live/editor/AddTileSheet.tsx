import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Sheet } from '../../../components';
import { addTile, canAddTile, METRIC_IDS, type Tile, type TilePage } from '../../../domain/layouts';
import { useLayouts, useSaveLayouts } from '../useLayouts';
import { TileFields } from './TileFields';

interface AddTileSheetProps {
  page: TilePage;
  onClose(): void;
}

export function AddTileSheet({ page, onClose }: AddTileSheetProps): ReactElement {
  const { t } = useTranslation();
  const layouts = useLayouts();
  const saveLayouts = useSaveLayouts();
  const unusedMetric = METRIC_IDS.find(metric =>
    layouts.tiles[page].every(existing => existing.metric !== metric),
  );
  const [tile, setTile] = useState<Tile>({ metric: unusedMetric ?? METRIC_IDS[0], size: 'small' });
  const hasRoom = canAddTile(layouts, page);

  function submitTile(): void {
    saveLayouts(addTile(layouts, page, tile));
    onClose();
  }

  return (
    <Sheet
      isVisible
      title={t('live.editor.addTile')}
      onClose={onClose}
      footer={hasRoom && <Button label={t('live.editor.addTile')} onPress={submitTile} />}
    >
      {hasRoom ? (
        <TileFields page={page} tile={tile} onChange={setTile} />
      ) : (
        <AppText color="textSecondary">{t('live.editor.pageFull')}</AppText>
      )}
    </Sheet>
  );
}
