import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildChart, buildDrugEntry, buildPatient, buildTime } from '../../../test/fixtures';
import { pressButton } from '../../../test/renderApp';
import { buildFilledChart, renderChart, streamHeartRate } from '../../../test/renderChart';
import * as keypadModule from '../../components/common/Keypad';
import * as timeWheelModule from '../../components/common/TimeWheel';
import { completeEvent } from '../../domain/chart/entries';

import * as chartHeaderModule from './ChartHeader';
import * as vitalCellModule from './grid/VitalCellView';

const SIX_HOUR_COLUMN_COUNT = 72;

const keypadSpy = jest.spyOn(keypadModule, 'Keypad');
const timeWheelSpy = jest.spyOn(timeWheelModule, 'TimeWheel');
const chartHeaderSpy = jest.spyOn(chartHeaderModule, 'ChartHeader');
const vitalCellSpy = jest.spyOn(vitalCellModule, 'VitalCellView');

describe('a reading on a six-hour chart', () => {
  beforeEach(() => renderChart(buildFilledChart(SIX_HOUR_COLUMN_COUNT)));

  test('updates the live strip without re-rendering the screen', () => {
    chartHeaderSpy.mockClear();

    streamHeartRate(123, buildTime('10:32'));

    expect(screen.getByTestId('live-hr')).toHaveTextContent(/123/);
    expect(chartHeaderSpy).not.toHaveBeenCalled();
  });

  test('re-renders the cells of only its own column', () => {
    const { timeLabel } = vitalCellSpy.mock.calls.at(-7)[0];
    vitalCellSpy.mockClear();

    streamHeartRate(123, buildTime(`${timeLabel.padStart(5, '0')}:30`));

    expect(vitalCellSpy.mock.calls.map(([props]) => props.timeLabel)).toEqual(
      Array(6).fill(timeLabel),
    );
  });

  test('does not re-render an open keypad', async () => {
    await pressButton(/^HR at 4:35/);
    await screen.findByRole('button', { name: 'Backspace' });
    keypadSpy.mockClear();

    streamHeartRate(123, buildTime('04:36'));

    expect(keypadSpy).not.toHaveBeenCalled();
  });

  test('does not re-render an open time wheel', async () => {
    await pressButton('End time');
    await screen.findByLabelText('Minute');
    timeWheelSpy.mockClear();

    streamHeartRate(123, buildTime('10:32'));

    expect(timeWheelSpy).not.toHaveBeenCalled();
  });
});

test('a drug that matches an allergy is charted only after a question', async () => {
  await renderChart(
    buildChart({ anesStart: buildTime('10:20') }),
    buildPatient({ allergies: ['propofol'] }),
  );
  await pressButton('Drug');
  await pressButton(/^Propofol/);
  fireEvent.press(await screen.findByRole('radio', { name: '20' }));

  await pressButton('Give 20 mg');

  expect(await screen.findByRole('button', { name: 'Chart Propofol anyway' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Propofol at/, { includeHiddenElements: true })).toBeNull();
});

test('a dose is repeated in two taps', async () => {
  await renderChart(
    buildChart({
      anesStart: buildTime('10:20'),
      drugEntries: [buildDrugEntry({ start: buildTime('10:21') })],
    }),
  );

  await pressButton('Drug');
  await pressButton('Give Propofol 20 mg again');

  expect(
    await screen.findByLabelText('Propofol at 10:30: 20', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('a template dose that is not due yet cannot be repeated', async () => {
  await renderChart(
    buildChart({
      drugEntries: [
        buildDrugEntry({ start: buildTime('11:15'), offsetMin: 77, isConfirmed: false }),
      ],
    }),
  );

  await pressButton('Drug');

  await screen.findByText('Favorites');
  expect(screen.queryByText('Give again')).toBeNull();
});

describe('the sheet of a drug with many entries', () => {
  beforeEach(async () => {
    const infusion = buildDrugEntry({
      type: 'infusion',
      amount: 150,
      unit: 'mcg/kg/min',
      endMode: 'untilEnded',
    });
    const boluses = [11, 12, 13, 14].map(amount =>
      buildDrugEntry({ id: `bolus-${amount}`, amount, start: buildTime(`10:${amount}`) }),
    );
    await renderChart(buildChart({ drugEntries: [infusion, ...boluses] }));
    await pressButton(/^Propofol at 10:10/);
  });

  test('starts with the recent and the running ones', async () => {
    await screen.findByText('Show 2 earlier doses');

    expect(screen.getByText('Running')).toBeOnTheScreen();
    expect(screen.getByText('13 mg')).toBeOnTheScreen();
    expect(screen.queryByText('12 mg')).toBeNull();
  });

  test('shows the earlier ones on request', async () => {
    await pressButton('Show 2 earlier doses');

    expect(screen.getByText('11 mg')).toBeOnTheScreen();
  });
});

describe('the drug sheet on a short screen', () => {
  const defaultWindow = Dimensions.get('window');

  beforeAll(() => Dimensions.set({ window: { ...defaultWindow, height: 640 } }));
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  beforeEach(async () => {
    const dose = buildDrugEntry({ amount: 11, start: buildTime('10:11') });
    await renderChart(buildChart({ drugEntries: [dose] }));
    await pressButton(/^Propofol at 10:10/);
    await pressButton(/^Given/);
  });

  test('hides the earlier doses while the time wheel is open', () => {
    expect(screen.queryByRole('button', { name: /^10:11/ })).toBeNull();
  });

  test('shows the earlier doses after the time wheel closes', async () => {
    await pressButton(/^Given/);

    expect(screen.getByRole('button', { name: /^10:11/ })).toBeOnTheScreen();
  });
});

test('a cell with one monitor reading shows no range', async () => {
  await renderChart(buildChart({ anesStart: buildTime('10:25') }));
  streamHeartRate(123, buildTime('10:31'));

  await pressButton(/^HR at 10:30/);

  await screen.findByText(/^Monitor 123/);
  expect(screen.queryByText(/^Lowest/)).toBeNull();
});

test('Pre-op shows the live values', async () => {
  await renderChart(buildChart());
  fireEvent.press(screen.getByRole('tab', { name: 'Pre-op' }));

  streamHeartRate(123, buildTime('10:32'));

  expect(screen.getByText('HR 123')).toBeOnTheScreen();
});

test('Post-op warns of a throat pack that was not removed', async () => {
  const throatPackIn = completeEvent(
    { id: 'event-1', kind: 'throatPackIn', occurredAt: buildTime('10:05') },
    'user-1',
  );
  await renderChart(buildChart({ events: [throatPackIn] }));

  fireEvent.press(screen.getByRole('tab', { name: 'Post-op' }));

  expect(screen.getByText('Is the throat pack still in?')).toBeOnTheScreen();
});

test('a cell in a future column opens with a warning', async () => {
  await renderChart(buildChart({ anesStart: buildTime('10:25') }));

  await pressButton(/^HR at 10:35/);

  expect(await screen.findByText(/^This time hasn't come yet/)).toBeOnTheScreen();
});

test('a start in the future is pointed out', async () => {
  await renderChart(buildChart());
  fireEvent.press(screen.getByRole('tab', { name: 'General' }));
  await pressButton(/^Anesthesia start/);

  fireEvent(await screen.findByLabelText('AM or PM'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(await screen.findByText("That time hasn't come yet. Check AM or PM.")).toBeOnTheScreen();
});

test('an end before the start is refused', async () => {
  await renderChart(buildChart());
  await pressButton('End time');

  fireEvent(await screen.findByLabelText('Hour'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(await screen.findByText("The end can't be before the start.")).toBeOnTheScreen();
});
