import { useEffect } from 'react';
import { RouteName } from '../constants/routeNames';
import { useAppNavigation } from '../hooks/useAppNavigation';

export function HomeRedirect() {
  const { openTab } = useAppNavigation();
  useEffect(() => {
    openTab(RouteName.EXPLORE);
  }, [openTab]);
  return null;
}
