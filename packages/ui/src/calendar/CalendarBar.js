import { RADII, SPACING } from '@daysheaf/config';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import IconButton from '../buttons/IconButton.js';
import Touchable from '../buttons/Touchable.js';
import SegmentedControl from '../forms/SegmentedControl.js';
import Icon from '../general/Icon.js';
import Text from '../general/Text.js';
import { useIsWideLayout } from '../layout/useIsWideLayout.js';
import { createStylesHook } from '../theme/ThemeProvider.js';
import { useLayoutSize } from './useLayoutSize.js';

const SINGLE_ROW_WIDTH = 672;
const SPACIOUS_WIDTH = 920;
const VIEW_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'agenda', label: 'Agenda' },
];

// The controls are memoised so that a change of month renders only the title.
const StepButton = memo(function StepButton({ view, direction, onStep }) {
  const unit = view === 'agenda' ? 'month' : view;
  return (
    <IconButton
      icon={direction > 0 ? 'chevron-forward' : 'chevron-back'}
      label={`${direction > 0 ? 'Next' : 'Previous'} ${unit}`}
      onPress={() => onStep(direction)}
    />
  );
});
const TodayButton = memo(function TodayButton({ onPress }) {
  return (
    <Touchable onPress={onPress} style={useStyles().today}>
      <Text variant="smallLabel" tone="accent" maxFontSizeMultiplier={1.2}>
        Today
      </Text>
    </Touchable>
  );
});
const ViewSwitch = memo(SegmentedControl);
const ActionButton = memo(IconButton);

/**
 * The calendar's title bar: the month, navigation, the choice of view, and `actions`, each
 * with the props of an `IconButton`. It takes a second row when it is narrow.
 */
const CalendarBar = ({
  view,
  title,
  shortTitle,
  actions,
  onChangeView,
  onStep,
  onShowToday,
  onPickDate,
}) => {
  const styles = useStyles();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const isWideLayout = useIsWideLayout();
  const [size, handleLayout] = useLayoutSize();
  const width = (size?.width ?? windowWidth) / fontScale;
  const isSingleRow = width >= SINGLE_ROW_WIDTH;
  const isSpacious = width >= SPACIOUS_WIDTH;

  const previousButton = <StepButton view={view} direction={-1} onStep={onStep} />;
  const nextButton = <StepButton view={view} direction={1} onStep={onStep} />;
  const viewSwitch = (
    <View style={isSingleRow ? { width: (isSpacious ? 300 : 240) * fontScale } : styles.fill}>
      <ViewSwitch
        label="View"
        options={VIEW_OPTIONS}
        value={view}
        isCompact
        onChange={onChangeView}
      />
    </View>
  );

  return (
    <View style={[styles.bar, isWideLayout && styles.tallBar]} onLayout={handleLayout}>
      <Text headingLevel={1} style={styles.heading}>
        Calendar
      </Text>
      <View style={[styles.row, styles.titleRow, isSpacious && styles.spaciousRow]}>
        <View style={[styles.row, styles.fill]}>
          <Touchable aria-label="Go to date" onPress={onPickDate} style={styles.title}>
            <Text variant="title" aria-live="polite" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {isSpacious ? title : shortTitle}
            </Text>
            <Icon name="chevron-down" size={16} tone="textMuted" />
          </Touchable>
        </View>
        {isSingleRow && previousButton}
        <TodayButton onPress={onShowToday} />
        {isSingleRow && nextButton}
        {isSingleRow && viewSwitch}
        {actions.map((action) => (
          <ActionButton key={action.label} {...action} />
        ))}
      </View>
      {!isSingleRow && (
        <View style={[styles.row, styles.viewRow]}>
          {previousButton}
          {viewSwitch}
          {nextButton}
        </View>
      )}
    </View>
  );
};

const useStyles = createStylesHook((colours) => {
  const row = { flexDirection: 'row', alignItems: 'center' };
  const textButton = { ...row, paddingHorizontal: SPACING.sm, borderRadius: RADII.card };
  return {
    bar: {
      gap: SPACING.xs,
      padding: SPACING.xs,
      borderBottomWidth: 3,
      borderBottomColor: colours.headerRule,
      backgroundColor: colours.surface,
    },
    tallBar: { minHeight: 72, justifyContent: 'center' },
    heading: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
    row,
    titleRow: { paddingHorizontal: SPACING.xs },
    spaciousRow: { gap: SPACING.sm, paddingRight: SPACING.ms },
    viewRow: { marginHorizontal: -SPACING.xs },
    fill: { flex: 1 },
    title: { ...textButton, flexShrink: 1, gap: SPACING.xs },
    today: textButton,
  };
});

export default memo(CalendarBar);
