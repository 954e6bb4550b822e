import { randomUUID } from 'node:crypto';
import { ExpoRoot, router } from 'expo-router';
import { act, fireEvent, getMockContext, render, screen } from 'expo-router/testing-library';
import { ServicesContext } from '@/hooks/use-practice';
import en from '@/lib/i18n/locales/en.json';
import { emit, phone } from './phone';
import { eventually, services, signedIn } from './session';

export const words = en;
/** On Android the router resumes where it was, unless it is given these afresh. */
export const loadRoutes = () => getMockContext('app');

// The store and the server answer in their own time, outside any `act`.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

/** `renderRouter` is not used because it fakes the timers, on which sync and autosave run. */
export const showApp = () =>
  render(
    <ServicesContext value={services}>
      <ExpoRoot context={loadRoutes()} location="/" />
    </ServicesContext>,
  );

/** A failed `getBy…` prints the whole tree, which is too slow to do at every try. */
const find = (query, ...wanted) =>
  eventually(() => {
    const found = screen[`queryAllBy${query}`](...wanted).at(-1);
    if (!found) throw new Error(`Not on the screen: ${wanted[1]?.name ?? wanted[0]}`);
    return found;
  });

export const see = (text, options?) => find('Text', text, options);
export const seeNo = (text) => eventually(() => expect(screen.queryAllByText(text).length).toBe(0));
export const labelled = (label) => find('LabelText', label);
export const withRole = (role, name, state?) => find('Role', role, { name, ...state });
export const nativeView = (type) => eventually(() => screen.UNSAFE_root.findByType(type));
export const fill = async (label, text) => fireEvent.changeText(await labelled(label), text);
export const open = (path) => void act(() => router.push(path));
export const setAppState = (state) => void act(() => emit('app change', state));

export async function press(name, role = 'button') {
  const control = await withRole(role, name);
  // Two taps in quick succession would count as one.
  phone.clockOffset += 500;
  fireEvent.press(control);
}

export async function openSignedIn(path, kind?) {
  await signedIn(kind);
  showApp();
  await see(words.home.inquiries);
  if (path !== '/') open(path);
}

export async function openNewEntry() {
  await openSignedIn(`/entry/${randomUUID()}`);
  await labelled(words.journal.text);
}
