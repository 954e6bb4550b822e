import { usePreventRemove } from '@react-navigation/native';
import { useNavigation } from 'expo-router';

/** While `active`, leaving the screen by any kind of Back waits for `mayLeave`. */
export function useBeforeLeaving(active: boolean, mayLeave: () => Promise<boolean>) {
  const navigation = useNavigation();
  usePreventRemove(active, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });
}
