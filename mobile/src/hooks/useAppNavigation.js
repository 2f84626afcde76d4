import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { RouteName } from '../constants/routeNames';

/** The navigation object, plus `openTab`, and a `goBack` that also works without history. */
export function useAppNavigation() {
  const navigation = useNavigation();
  return useMemo(() => {
    const openTab = (tabName, params) =>
      navigation.dispatch(StackActions.popTo(RouteName.TABS, { screen: tabName, params }));

    function goBack() {
      // A slow save can finish after the user has left, and must not close the screen now in view.
      if (!navigation.isFocused()) {
        return;
      }
      if (navigation.canGoBack()) {
        navigation.goBack();
      } else {
        openTab(RouteName.EXPLORE);
      }
    }

    return { ...navigation, openTab, goBack };
  }, [navigation]);
}
