/** Colour tokens by scheme. Each text token has 4.5:1 contrast on each background token. */
export const PALETTES = Object.freeze({
  light: {
    background: '#FFFFFF',
    surface: '#FFFFFF',
    card: '#FFFFFF',
    chrome: '#F3F4F6',
    hoverFill: '#F3F4F6',
    text: '#161E29',
    textMuted: '#565E6C',
    textOnAccent: '#FFFFFF',
    accent: '#1D4ED8',
    accentFill: '#D9E9FF',
    accentFaintFill: '#EFF6FF',
    success: '#046C4E',
    successFill: '#ECF9F5',
    warning: '#9A4A08',
    warningFill: '#FEF5E7',
    error: '#B91C1C',
    errorFill: '#FEF0F0',
    highlight: '#FDE68A',
    border: '#E5E7EB',
    controlBorder: '#858D9A',
    headerRule: '#161E29',
    backdrop: 'rgba(0, 0, 0, 0.5)',
    shadow: 'rgba(0, 0, 0, 0.18)',
    transparent: 'transparent',
  },
  dark: {
    background: '#121212',
    surface: '#1E1E1E',
    card: '#292929',
    chrome: '#1E1E1E',
    hoverFill: '#333333',
    text: '#E0E0E0',
    textMuted: '#BDBDBD',
    textOnAccent: '#121212',
    accent: '#8AB4F8',
    accentFill: '#2C3E50',
    accentFaintFill: '#1F2A36',
    success: '#69F0AE',
    successFill: '#19241E',
    warning: '#FFC107',
    warningFill: '#2E2711',
    error: '#EF9A9A',
    errorFill: '#33201F',
    highlight: '#4D4210',
    border: '#333333',
    controlBorder: '#858585',
    headerRule: '#424242',
    backdrop: 'rgba(0, 0, 0, 0.8)',
    shadow: 'rgba(0, 0, 0, 0.5)',
    transparent: 'transparent',
  },
});

/** Colours offered for a calendar. Each is visible on both schemes and never carries text. */
export const CALENDAR_COLOURS = Object.freeze([
  { name: 'Blue', hex: '#3B82F6' },
  { name: 'Green', hex: '#10B981' },
  { name: 'Orange', hex: '#F59E0B' },
  { name: 'Purple', hex: '#8B5CF6' },
  { name: 'Pink', hex: '#EC4899' },
  { name: 'Red', hex: '#EF4444' },
  { name: 'Yellow', hex: '#EAB308' },
  { name: 'Indigo', hex: '#6366F1' },
]);

/** Spacing scale in dp. */
export const SPACING = Object.freeze({ xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32, xxl: 48 });

/** Corner radii in dp. */
export const RADII = Object.freeze({ tag: 4, card: 8, modal: 12, chip: 16, round: 999 });

/** Names under which the bundled font weights are registered. */
export const FONT_FAMILIES = Object.freeze({
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
});

/** Text styles by variant. `weight` is a key of `FONT_FAMILIES`. */
export const TEXT_VARIANTS = Object.freeze({
  display: { fontSize: 32, lineHeight: 38, weight: 'bold' },
  headline: { fontSize: 24, lineHeight: 30, weight: 'bold' },
  brand: { fontSize: 20, lineHeight: 26, weight: 'bold' },
  title: { fontSize: 20, lineHeight: 26, weight: 'semibold' },
  subtitle: { fontSize: 18, lineHeight: 24, weight: 'semibold' },
  label: { fontSize: 16, lineHeight: 22, weight: 'semibold' },
  body: { fontSize: 16, lineHeight: 24, weight: 'regular' },
  smallLabel: { fontSize: 14, lineHeight: 20, weight: 'semibold' },
  small: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  captionLabel: { fontSize: 12, lineHeight: 16, weight: 'semibold' },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular' },
});

/** Layout dimensions in dp. */
export const LAYOUT = Object.freeze({
  wideBreakpoint: 900,
  touchTarget: 44,
  sidebarWidth: 220,
  detailPaneWidth: 380,
  menuWidth: 280,
  contentMaxWidth: 760,
  formMaxWidth: 460,
});
