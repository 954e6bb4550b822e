import 'react-native-gesture-handler/jestSetup';
import { format } from 'node:util';
import { AppState, NativeModules } from 'react-native';
import { listen, phone, resetPhone } from './phone';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => jest.requireActual('./networking'));
// The app animates nothing with it, and it is a third of what Babel would have to compile.
jest.mock('react-native-reanimated', () => ({}));
// Nothing is laid out here, and a list with no size draws no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measured = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measured(800),
    measureFirstChildLayout: measured(800),
    measureItemLayout: measured(80),
  };
});

globalThis.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
AppState.addEventListener = (event, listener) => listen(`app ${event}`, listener);
for (const picker of ['Date', 'Time', 'MaterialDate', 'MaterialTime'])
  NativeModules[`RNC${picker}Picker`] = {
    open: (options) => new Promise((answer) => (phone.androidDialog = { options, answer })),
  };
const realNow = Date.now;
Date.now = performance.now = () => realNow() + phone.clockOffset;

const logged = [];
for (const level of ['debug', 'log', 'info', 'warn', 'error'])
  console[level] = (...parts) => logged.push(format(...parts));

beforeEach(resetPhone);
afterEach(() => expect(logged.splice(0)).toEqual([]));
