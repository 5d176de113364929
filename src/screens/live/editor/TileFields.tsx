import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, SegmentedControl } from '../../../components';
import {
  getTileGroup,
  METRIC_IDS,
  TILE_GROUPS,
  TILE_SIZES,
  type Tile,
  type TilePage,
} from '../../../domain/layouts';
import { useGroupNames } from '../useLayouts';
import { ChipGroup } from './ChipGroup';
import { useMetricLabels } from './useMetricLabels';

interface TileFieldsProps {
  page: TilePage;
  tile: Tile;
  onChange(tile: Tile): void;
}

export function TileFields({ page, tile, onChange }: TileFieldsProps): ReactElement {
  const { t } = useTranslation();
  const groupNames = useGroupNames();
  const getMetricLabel = useMetricLabels();
  return (
    <>
      <SegmentedControl
        isRaised
        label={t('live.editor.size')}
        options={TILE_SIZES.map(size => ({ value: size, label: t(`live.editor.sizes.${size}`) }))}
        value={tile.size}
        onChange={size => onChange({ ...tile, size })}
      />
      {page === 'all' && (
        <SegmentedControl
          isRaised
          label={t('live.editor.group')}
          options={TILE_GROUPS.map(group => ({ value: group, label: groupNames[group] }))}
          value={getTileGroup(tile)}
          onChange={group => onChange({ ...tile, group })}
        />
      )}
      <ChipGroup role="radiogroup" label={t('live.editor.metric')}>
        {METRIC_IDS.map(metric => (
          <Chip
            key={metric}
            label={getMetricLabel(metric)}
            isSelected={metric === tile.metric}
            onPress={() => onChange({ ...tile, metric })}
          />
        ))}
      </ChipGroup>
    </>
  );
}
