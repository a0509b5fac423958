import { useNavigation, type NavigationProp } from '@react-navigation/native';

import type { TabName, TabRoutes } from '@/constants/tabs';

export function useOpenTab(): (tab: TabName) => void {
  const navigation = useNavigation<NavigationProp<TabRoutes>>();
  return (tab) => navigation.navigate(tab);
}
