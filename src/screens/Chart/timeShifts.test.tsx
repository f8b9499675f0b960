import { fireEvent, screen } from '@testing-library/react-native';

import { buildChart, buildTime } from '../../../test/fixtures';
import { pressButton } from '../../../test/renderApp';
import { renderChart } from '../../../test/renderChart';

const anesStart = buildTime('10:00');

function turnWheel(name: string, actionName: 'increment' | 'decrement', stepCount = 1) {
  for (let step = 0; step < stepCount; step++) {
    fireEvent(screen.getByRole('slider', { name }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  }
}

describe('a chart that was shifted', () => {
  beforeEach(() => renderChart(buildChart({ anesStart, timeShifts: [{ hours: 12, anesStart }] })));

  test('says when the shift would move a new entry', async () => {
    await pressButton('Drug');
    await pressButton(/^Propofol/);
    await pressButton(/Now/);

    turnWheel('Hour', 'decrement', 3);

    expect(screen.getByText(/this time is charted as 7:\d\d PM/)).toBeOnTheScreen();
  });

  test('does not offer to change only the start', async () => {
    fireEvent.press(await screen.findByRole('tab', { name: /^General/ }));
    await pressButton(/^Anesthesia start/);
    turnWheel('AM or PM', 'increment');

    await pressButton('Set 10:00 PM');

    expect(await screen.findByText('Move everything')).toBeOnTheScreen();
    expect(screen.queryByText('Change only the start')).toBeNull();
  });
});
