import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { newPledge } from '@domain/pledges/pledge';

import { DueCard } from './PledgeCards';
import { useSelection } from './useSelection';

jest.mock('@react-navigation/native', () => ({
  useNavigation: () => ({}),
  useIsFocused: () => true,
}));
jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: (key) => key }) }));
jest.mock('@/components/ui/AppText', () => ({ AppText: 'Text' }));
jest.mock('@/components/ui/Icon', () => ({ Icon: 'View' }));
jest.mock('@/hooks/useDates', () => ({ useDates: () => ({ date: String }) }));
jest.mock('@/hooks/pledges/useWhyClosed', () => ({ useWhyClosed: () => null }));
jest.useFakeTimers();

const due = ['mandir', 'mandir', 'gaushala'].map((name, createdAt) =>
  newPledge(
    { id: name, name },
    { id: 'bhojan', name: 'Bhojan' },
    { id: `p${createdAt}`, devoteeName: 'Asha', amountPaise: 100, createdAt },
  ),
);

function Cards() {
  const selection = useSelection(due);
  return due.map((pledge) => <DueCard key={pledge.id} pledge={pledge} selection={selection} />);
}

test("the native long press starts selecting, and Android's back button ends it", () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  render(<Cards />, { wrapper: GestureHandlerRootView });
  act(() => fireGestureHandler(screen.UNSAFE_getAllByType(GestureDetector)[0].props.gesture));
  act(() => jest.runOnlyPendingTimers());
  fireEvent.press(screen.getByTestId('pledge-p1'));
  fireEvent.press(screen.getByTestId('pledge-p2'));
  const ticked = screen.getAllByRole('checkbox', { checked: true });
  expect(ticked.map(({ props }) => props.testID)).toEqual(['pledge-p0', 'pledge-p1']);

  if (Platform.OS !== 'android') return;
  act(() => expect(listen.mock.lastCall[1]()).toBe(true));
  expect(screen.queryAllByRole('checkbox')).toHaveLength(0);
});
