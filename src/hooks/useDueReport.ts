import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppNavigation } from '../navigation/routes';
import { reportDueChanged } from '../store/statusSlice';
import { useAppDispatch, useAppSelector } from './useStore';

/** Opens the report of an exam that has just ended, once this screen is in front. */
export function useDueReport(how: 'push' | 'replace'): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const focused = useIsFocused();
  const formId = useAppSelector(state => state.status.reportDue);
  useEffect(() => {
    if (focused && formId) {
      dispatch(reportDueChanged(null));
      navigation[how]('Report', { formId });
    }
  }, [dispatch, focused, formId, how, navigation]);
}
