import Overlay from './Overlay.js';

/** Replaces react-native-modal, whose `BackHandler` subscription logs an error in a browser. */
const SheetModal = (overlayProps) => <Overlay {...overlayProps} closesOnBackdrop />;

export default SheetModal;
