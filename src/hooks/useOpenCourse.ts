import { useAppNavigation } from '../navigation/routes';
import { chooseCourse } from '../store/thunks/profile';
import { useActiveCourse } from './useActiveCourse';
import { useAppDispatch } from './useStore';

/** Makes a course the active one and opens Home. */
export function useOpenCourse(): (courseId: string) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  // Until there is a course there is no Home; the navigator then opens it.
  const hasHome = useActiveCourse() !== undefined;
  return courseId => {
    dispatch(chooseCourse(courseId));
    if (hasHome) {
      navigation.popTo('Tabs', { screen: 'Home' });
    }
  };
}
