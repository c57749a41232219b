import Overlay from './Overlay.js';

// react-native-modal subscribes to `BackHandler`, which logs an error in a browser.
const SheetModal = (overlayProps) => <Overlay {...overlayProps} closesOnBackdrop />;

export default SheetModal;
