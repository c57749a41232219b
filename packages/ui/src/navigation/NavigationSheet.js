import TileGrid from '../layout/TileGrid.js';
import BottomSheet from '../modals/BottomSheet.js';
import { renderNavigationItems } from './renderNavigationItems.js';

const MIN_TILE_WIDTH = 72;

/** A sheet with a grid of `items`, which are like those of `NavigationBar`. */
const NavigationSheet = ({ title, items, selectedId, onSelect, onClose }) => (
  <BottomSheet title={title} onClose={onClose}>
    <TileGrid minTileWidth={MIN_TILE_WIDTH}>
      {renderNavigationItems(items, { variant: 'tile', selectedId, onSelect })}
    </TileGrid>
  </BottomSheet>
);

export default NavigationSheet;
