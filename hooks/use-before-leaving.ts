import { usePreventRemove } from '@react-navigation/native';
import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

/** While `active`, leaving the screen by any kind of Back waits for `mayLeave`. */
export function useBeforeLeaving(active: boolean, mayLeave: () => Promise<boolean>) {
  const navigation = useNavigation();
  useEffect(() => {
    if (!active || Platform.OS !== 'web') return;
    const askFirst = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', askFirst);
    return () => window.removeEventListener('beforeunload', askFirst);
  }, [active]);
  usePreventRemove(active, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
    // A browser's own Back has already changed the address.
    else if (Platform.OS === 'web' && data.action.type === 'RESET') history.forward();
  });
}
