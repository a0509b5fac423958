import './support/mock-native-modules';

import { screen } from '@testing-library/react-native';

import {
  launchToMapScreen,
  loadEntryPoint,
  moveToBackground,
  pressElement,
  queryPersonalDatabase,
  resetDevice,
  runLocationTask,
} from './support/release-app';

beforeEach(resetDevice);

test('index.ts stores track points from the location task with no screen mounted', async () => {
  await launchToMapScreen(loadEntryPoint);
  await pressElement(screen.getByTestId('record'));
  await moveToBackground();
  await runLocationTask();

  const rows = await queryPersonalDatabase('SELECT lon FROM track_point ORDER BY seq');
  expect(rows).toEqual([{ lon: 135 }, { lon: 135.0013 }, { lon: 135.0026 }]);
});
