import { TitleBar, useIsWideLayout } from '@daysheaf/ui';
import { useNavigation } from '@react-navigation/native';
import { useAppNavigation } from '../context/useAppNavigation.js';

/** The title bar of a screen that has no tab in narrow windows, where it gets a back button. */
const MenuScreenTitleBar = (titleBarProps) => {
  const navigation = useNavigation();
  const { openTool } = useAppNavigation();
  const leaveScreen = () => (navigation.canGoBack() ? navigation.goBack() : openTool('today'));
  return <TitleBar {...titleBarProps} onBack={useIsWideLayout() ? undefined : leaveScreen} />;
};

export default MenuScreenTitleBar;
