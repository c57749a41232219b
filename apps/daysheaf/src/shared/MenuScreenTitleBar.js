import { TitleBar, useIsWideLayout } from '@daysheaf/ui';
import { useNavigation } from '@react-navigation/native';
import { useAppNavigation } from '../context/useAppNavigation.js';

/**
 * The title bar of a screen that has no tab in narrow windows, where it gets a back button. A page
 * of the screen `parentId` has that button at every width.
 */
const MenuScreenTitleBar = ({ parentId, ...titleBarProps }) => {
  const navigation = useNavigation();
  const { openTool } = useAppNavigation();
  const hasBackButton = !useIsWideLayout() || parentId;
  const leaveScreen = () =>
    navigation.canGoBack() ? navigation.goBack() : openTool(parentId ?? 'today');
  return <TitleBar {...titleBarProps} onBack={hasBackButton ? leaveScreen : undefined} />;
};

export default MenuScreenTitleBar;
