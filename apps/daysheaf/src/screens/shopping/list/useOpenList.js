import {
  DEFAULT_SHOPPING_LIST,
  rememberShoppingList,
  selectOpenShoppingList,
} from '@daysheaf/store/shopping';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useReportingDispatch } from '../../../shared/useReportingDispatch.js';

/**
 * Keeps the open list in the route, and remembers it for a route that names none.
 * @returns {{list: object, missingId: string | null, openList: (id?: string) => void}} `missingId`
 *   is the route's id if no list has it, and `list` is then another one.
 */
export function useOpenList() {
  const dispatch = useReportingDispatch();
  const navigation = useNavigation();
  const routeId = useRoute().params?.list;
  const list = useSelector((state) => selectOpenShoppingList(state, routeId));
  const openList = useCallback(
    (id) => navigation.replaceParams(id ? { list: id } : {}),
    [navigation],
  );

  const storedId = list === DEFAULT_SHOPPING_LIST ? null : list.id;
  useEffect(() => {
    if (storedId === routeId) dispatch(rememberShoppingList(storedId));
    else if (storedId && !routeId) openList(storedId);
  }, [storedId, routeId, dispatch, openList]);

  return { list, missingId: routeId && routeId !== list.id ? String(routeId) : null, openList };
}
