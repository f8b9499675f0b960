import { screen } from '@testing-library/react-native';

import { createPracticeApi, pressButton, renderSignedInApp } from '../../../test/renderApp';

// The test renderer reports no layout, so a sheet never starts its opening animation.
test('a sheet that is closed before its opening animation is removed', async () => {
  createPracticeApi();
  await renderSignedInApp();
  await pressButton(/^Jump to Date/);

  await pressButton('Today');

  expect(screen.queryByText('Jump to Date')).toBeNull();
});
