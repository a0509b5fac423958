import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import { CrawlScreen } from '@/app/crawl-screen';
import { SavedScreen } from '@/app/saved-screen';
import { RuntimeContext } from '@/hooks/use-runtime';

import { settle } from '../support/clock';
import { poi, testPhone } from '../support/runtime';

// Metro compiles these modules from source. Jest would load their prebuilt files, whose worklets are incompatible.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.mock('react-native-draggable-flatlist', () => jest.requireActual('react-native-draggable-flatlist/src'));

const PUBS = ['Royal', 'Crown', 'Globe'].map((name, index) => poi(name, 'pub', -32, 138 + index));

let phone;
let app;
beforeEach(async () => {
  phone = testPhone({ conditions: { connection: 'none' } });
  app = await phone.launch();
});
afterEach(() => phone.kill());

async function renderScreen(element) {
  render(
    <RuntimeContext value={app}>
      <GestureHandlerRootView>
        <NavigationContainer>
          <PaperProvider>{element}</PaperProvider>
        </NavigationContainer>
      </GestureHandlerRootView>
    </RuntimeContext>,
  );
  await act(settle);
}

/** Fires the accessibility action labelled `actionLabel` on a button, as VoiceOver and TalkBack do. */
async function fireAccessibilityAction(buttonName, actionLabel) {
  const button = screen.getByRole('button', { name: buttonName });
  const action = button.props.accessibilityActions.find(({ label }) => label === actionLabel);
  fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
  await act(settle);
}

test('the Remove action removes a favourite without a swipe', async () => {
  await app.favourites.add(PUBS[0]);
  await renderScreen(<SavedScreen />);
  await fireAccessibilityAction(/Royal/, 'Remove');
  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
});

test.each([
  ['Move earlier', ['Crown', 'Royal', 'Globe']],
  ['Move later', ['Royal', 'Globe', 'Crown']],
])('the %s action moves a stop without a drag', async (actionLabel, expectedNames) => {
  for (const pub of PUBS) await app.crawls.addStop(pub);
  await renderScreen(<CrawlScreen />);
  await fireAccessibilityAction(/reorder Crown, stop 2 of 3/, actionLabel);
  expect(app.crawls.getState().items[0].stops.map(({ name }) => name)).toEqual(expectedNames);
});
