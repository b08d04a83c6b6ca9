import { screen } from '@testing-library/react-native';

import { performStep, renderScene } from '../support/appActions';
import { SCREEN_STATES } from '../support/screenStates';

afterEach(() => jest.restoreAllMocks());

test.each(SCREEN_STATES)('shows the state $name', async ({ scene, steps = [], expected }) => {
  // React reports an error to the console even when a boundary handles it.
  if (scene === 'renderError') jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = await renderScene(scene);

  for (const step of steps) await performStep(phone, step);

  for (const text of expected) expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
});
