import './standIns';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';

import { areaScreens } from '@/navigation/routes';

import { launch, openLink, settle } from './phoneApp';
import { ID } from './rows';

const values = { date: '2027-09-04', year: '2026-27', textId: 'uvasaggaharam' };
const tabs = ['explore', 'daan/donations', 'daan/pledges', 'jinvani', 'profile'];
const links = [
  ...tabs,
  ...Object.values(areaScreens).map(({ path }) =>
    path.replace(/:(\w+)\??/g, (_, name) => values[name] ?? ID),
  ),
];
const onAndroid = Platform.OS === 'android' ? test : () => {};
const onIos = Platform.OS === 'ios' ? test : () => {};

async function tap(testID: string | RegExp) {
  fireEvent.press(screen.getAllByTestId(testID)[0]);
  await settle();
}

async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await settle();
}

const layOut = (element, height = 640) =>
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 360, height } } });

/** A browser shows words that stand outside a Text, and a phone drops them. */
const looseWords = (node) =>
  typeof node === 'string'
    ? [node]
    : node.type === 'Text'
      ? []
      : (node.children ?? []).flatMap(looseWords);

const faults = () => [
  ...screen.queryAllByTestId(/^(broken-screen|error-state)$/).map(({ props }) => props.testID),
  ...[screen.toJSON()].flat().flatMap(looseWords),
  ...console.error.mock.calls.map(String),
];

beforeEach(() => jest.spyOn(console, 'error').mockClear());

test('a link opens every tab and screen, and Back leaves each', async () => {
  await launch({ language: 'gu' });
  expect(screen.getByTestId('tithi')).toBeOnTheScreen();
  for (const link of links) {
    await openLink(link);
    expect({ link, faults: faults() }).toEqual({ link, faults: [] });
    if (tabs.includes(link)) continue;
    expect({ link, isPushed: !screen.queryByTestId('tab-Home') }).toEqual({ link, isPushed: true });
    await (Platform.OS === 'android' ? pressAndroidBack() : tap('back'));
    expect(screen.getByTestId('tab-Home')).toBeOnTheScreen();
  }
}, 180_000);

test('the map, an idol and the bhajan player are drawn', async () => {
  await launch({ link: 'explore' });
  fireEvent.press(screen.getByTestId('show-map'));
  layOut(screen.getByTestId('map'));
  await tap('map-pin');
  expect(screen.getByTestId('pin-card')).toBeOnTheScreen();

  await openLink('mandir');
  expect(screen.queryByTestId('pin-card', { includeHiddenElements: true })).toBeNull();
  await tap(/^pick-/);
  expect(screen.getByTestId(/^placed-/)).toBeOnTheScreen();

  await openLink('media');
  await tap('audio-item');
  await tap('open-player');
  expect(await screen.findByTestId('sheet-close')).toBeOnTheScreen();
  expect(faults()).toEqual([]);
});

test('the link back from checkout starts the app on the receipt, with the tabs behind it', async () => {
  await launch({ link: `payment/${ID}` });
  expect(screen.getByTestId('receipt-amount')).toHaveTextContent('₹501');
  await openLink(`payment/${ID}`);
  await tap('back');
  expect(screen.getByTestId('tab-Home')).toBeOnTheScreen();
});

test('at the largest font size, a line grows by just as much as its letters', async () => {
  await launch();
  const label = screen.getByText('Explore');
  expect(label).toHaveProp('allowFontScaling', false);
  expect(label).toHaveStyle({ fontSize: 11 * 1.15, lineHeight: 19 });
});

test('a form that opens under the keyboard keeps its button above it', async () => {
  await launch();
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 400 } }));
  await openLink(`donate/${ID}`);
  layOut(screen.getByTestId('donate-form'));
  expect(screen.getByTestId('donate-form')).toHaveStyle({ paddingBottom: 240 });
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(screen.getByTestId('donate-form')).toHaveStyle({ paddingBottom: 0 });
});

test("a field's error is spoken", async () => {
  await launch({ link: 'sign-in' });
  await tap('send-code');
  const { children, accessibilityLiveRegion } = screen.getByRole('alert').props;
  if (Platform.OS === 'android') expect(accessibilityLiveRegion).toBe('polite');
  else expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(children);
});

onAndroid("Android's Back leads from the sign-in code to the number", async () => {
  await launch({ link: 'sign-in' });
  fireEvent.changeText(screen.getByTestId('mobile'), '9812345678');
  await tap('send-code');
  expect(screen.getByTestId('code')).toBeOnTheScreen();
  await pressAndroidBack();
  expect(screen.getByTestId('mobile')).toHaveDisplayValue('9812345678');
});

onAndroid("Android's date dialog is not reset when the screen behind it renders", async () => {
  const { open } = DateTimePickerAndroid;
  await launch({ link: 'calendar' });
  await tap('go-to-date');
  await tap('next-month');
  expect(open).toHaveBeenCalledTimes(1);
  act(() => open.mock.lastCall[0].onValueChange({}, new Date(2027, 8, 4)));
  await settle();
  expect(screen.getByText('4 September 2027')).toBeOnTheScreen();
});

onIos('on iOS, a sheet that replaces another waits until that one has gone', async () => {
  await launch({ link: 'profile' });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await tap('change-sect');
  await tap('change-language');
  expect(screen.queryByTestId('sheet-close')).toBeNull();
  expect(await screen.findByTestId('language-gu')).toBeOnTheScreen();
});
