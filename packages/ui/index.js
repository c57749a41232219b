export { default as Button } from './src/buttons/Button.js';
export { default as Chip } from './src/buttons/Chip.js';
export { default as IconButton } from './src/buttons/IconButton.js';
export { default as RemovableChip } from './src/buttons/RemovableChip.js';
export { default as Touchable } from './src/buttons/Touchable.js';
export { default as AgendaRow } from './src/calendar/AgendaRow.js';
export { default as Notice } from './src/feedback/Notice.js';
export { default as ProgressMeter } from './src/feedback/ProgressMeter.js';
export { default as Spinner } from './src/feedback/Spinner.js';
export { default as StatusMessage } from './src/feedback/StatusMessage.js';
export {
  default as ToastHost,
  hideToast,
  showToast,
  useIsToastHostIdle,
  useToastSuppression,
} from './src/feedback/ToastHost.js';
export { default as ChipGroup } from './src/forms/ChipGroup.js';
export { default as ChoiceCard } from './src/forms/ChoiceCard.js';
export { default as ChoiceStrip } from './src/forms/ChoiceStrip.js';
export { default as ColourField } from './src/forms/ColourField.js';
export { default as DateField } from './src/forms/DateField.js';
export { default as DateRow } from './src/forms/DateRow.js';
export { default as FormField } from './src/forms/FormField.js';
export { default as GrowingField } from './src/forms/GrowingField.js';
export { default as SearchField } from './src/forms/SearchField.js';
export { default as SegmentedControl } from './src/forms/SegmentedControl.js';
export { default as SelectRow } from './src/forms/SelectRow.js';
export { default as TextField } from './src/forms/TextField.js';
export { default as TimeField, INVALID_TIME_MESSAGE } from './src/forms/TimeField.js';
export { default as Toggle } from './src/forms/Toggle.js';
export { default as ColourDot } from './src/general/ColourDot.js';
export { default as Icon } from './src/general/Icon.js';
export { default as Text, TEXT_STYLES } from './src/general/Text.js';
export { default as BrandBar } from './src/headers/BrandBar.js';
export { default as SectionHeading } from './src/headers/SectionHeading.js';
export { default as TitleBar } from './src/headers/TitleBar.js';
export { default as ContentColumn } from './src/layout/ContentColumn.js';
export { default as FlowPage } from './src/layout/FlowPage.js';
export { default as ScrollPage } from './src/layout/ScrollPage.js';
export { default as Section } from './src/layout/Section.js';
export { default as Stack } from './src/layout/Stack.js';
export { default as TileGrid } from './src/layout/TileGrid.js';
export { default as Card } from './src/lists/Card.js';
export { default as CheckRow } from './src/lists/CheckRow.js';
export { default as ListGroup } from './src/lists/ListGroup.js';
export { default as ListRow } from './src/lists/ListRow.js';
export { default as BottomSheet } from './src/modals/BottomSheet.js';
export { default as ChoiceSheet } from './src/modals/ChoiceSheet.js';
export { default as DetailPane } from './src/modals/DetailPane.js';
export { default as Dialog } from './src/modals/Dialog.js';
export { default as PrivacyCover, CoveredContext } from './src/modals/PrivacyCover.js';
export { default as SidePanel } from './src/modals/SidePanel.js';
export { default as NavigationBar } from './src/navigation/NavigationBar.js';
export { default as NavigationSheet } from './src/navigation/NavigationSheet.js';
export { default as Sidebar } from './src/navigation/Sidebar.js';
export { ignoreDoublePress } from './src/buttons/ignoreDoublePress.js';
export { useLatestHandler } from './src/buttons/useLatestHandler.js';
export { useIsWideLayout } from './src/layout/useIsWideLayout.js';
export { OverlaysHiddenContext } from './src/modals/Overlay.js';
export { useEscapeKey } from './src/modals/useEscapeKey';
export { usePaneFocus } from './src/modals/usePaneFocus';
export { FormatterContext, useFormatter } from './src/theme/FormatterContext.js';
export { createStylesHook, ThemeProvider, useColours } from './src/theme/ThemeProvider.js';
