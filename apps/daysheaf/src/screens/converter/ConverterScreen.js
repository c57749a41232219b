import { SPACING } from '@daysheaf/config';
import { ScrollPage, TitleBar, useIsWideLayout } from '@daysheaf/ui';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import CategoryChips from './CategoryChips.js';
import Conversion from './Conversion.js';
import UnitSheet from './UnitSheet.js';
import { useChoice } from './useChoice.js';

const WIDE_PAGE_WIDTH = 1040;

const ConverterScreen = () => {
  const isWide = useIsWideLayout();
  const isFocused = useIsFocused();
  const choice = useChoice();
  const [sheet, setSheet] = useState(null);
  if (sheet && !isFocused) setSheet(null);

  const openSearch = () => setSheet({ side: 'from', focusesSearch: true });
  const handleChoose = (unit) => {
    setSheet(null);
    choice.setUnit(sheet.side, unit);
  };

  return (
    <>
      <TitleBar
        title="Converter"
        actions={[{ icon: 'search', label: 'Find a unit', onPress: openSearch }]}
      />
      <ScrollPage
        maxWidth={WIDE_PAGE_WIDTH}
        automaticallyAdjustKeyboardInsets
        contentStyle={styles.page}
      >
        <CategoryChips categoryId={choice.category.id} onChange={choice.setCategory} />
        <Conversion {...choice} onOpenUnits={(side) => setSheet({ side, focusesSearch: isWide })} />
      </ScrollPage>
      {sheet && (
        <UnitSheet
          title={`Convert ${sheet.side}`}
          selectedUnit={choice[sheet.side]}
          focusesSearch={sheet.focusesSearch}
          onChoose={handleChoose}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({ page: { gap: SPACING.ms, paddingTop: SPACING.ms } });

export default ConverterScreen;
