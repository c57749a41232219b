import { hideToast, OverlaysHiddenContext } from '@daysheaf/ui';
import { useContext, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

/** With `isHidden`, hides `children`, their overlays, the toast and the keyboard. They stay mounted. */
const HideableLayer = ({ isHidden, children }) => {
  const isParentHidden = useContext(OverlaysHiddenContext);

  useEffect(() => {
    if (!isHidden) return;
    hideToast();
    Keyboard.dismiss();
  }, [isHidden]);

  return (
    <View aria-hidden={isHidden} style={isHidden ? styles.hidden : styles.visible}>
      <OverlaysHiddenContext value={isHidden || isParentHidden}>{children}</OverlaysHiddenContext>
    </View>
  );
};

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: 'none' } });

export default HideableLayer;
