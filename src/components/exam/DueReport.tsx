import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/routes';
import { reportDueChanged } from '../../store/statusSlice';

interface DueReportProps {
  how: 'push' | 'replace';
}

/** Opens the report of an exam that has just ended, once this screen is in front. */
export function DueReport({ how }: DueReportProps): null {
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
  return null;
}
