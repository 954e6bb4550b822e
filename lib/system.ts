import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { showToast } from './feedback';
import { i18n } from './i18n';
import { Problem } from './problems';

export async function openLink(url: string) {
  if (!/^(https?|tel|mailto):/i.test(url)) throw new Problem('link_failed');
  // expo-linking would load the page in place of the app.
  if (Platform.OS === 'web') return void window.open(url, '_blank', 'noreferrer');
  await openURL(url).catch(() => Promise.reject(new Problem('link_failed')));
}

export async function copyText(text: string) {
  if (!(await setStringAsync(text))) throw new Error('The clipboard refused');
  showToast({ text: i18n.t('common.copied') });
}
