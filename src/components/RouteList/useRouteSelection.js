import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Tracks which routes are selected. `selectedIds` is null outside selection mode. */
export function useRouteSelection() {
  const [selectedIds, setSelectedIds] = useState(null);
  const isSelecting = selectedIds !== null;

  // The selection's actions take the place of a phone's tab bar.
  const navigation = useNavigation();
  useLayoutEffect(() => {
    if (!isSelecting) return;
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation, isSelecting]);

  const toggleRoute = useCallback((routeId) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(routeId)) nextIds.add(routeId);
      return nextIds;
    });
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting])
  );

  return {
    selectedIds,
    toggleRoute,
    selectRoutes: (routes) => setSelectedIds(new Set(routes.map((route) => route.id))),
    endSelection: () => setSelectedIds(null),
  };
}
