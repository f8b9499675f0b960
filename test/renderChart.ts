import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  COLUMN_MS,
  createMonitorReading,
  floorToColumn,
  VITAL_KINDS,
} from '../src/domain/chart/cells';
import type { Chart } from '../src/domain/chart/types';
import { toIsoString } from '../src/domain/time';

import { buildCase, buildChart, buildPatient, SERVER_TIME } from './fixtures';
import { MockSocket } from './MockSocket';
import { createPracticeApi, pressButton, renderSignedInApp } from './renderApp';

const NORMAL_VALUES = { hr: 90, sbp: 95, dbp: 55, spo2: 99, etco2: 40, rr: 18, temp: 36.5 };

/** Returns a running case whose `columnCount` columns, up to the current one, are full of readings. */
export function buildFilledChart(columnCount: number): Chart {
  const columns = Array.from({ length: columnCount }, (_, index) =>
    toIsoString(floorToColumn(SERVER_TIME) - (columnCount - 1 - index) * COLUMN_MS),
  );
  const vitalReadings = columns.flatMap(column =>
    VITAL_KINDS.map(kind => {
      const value = NORMAL_VALUES[kind];
      return createMonitorReading(column, kind, {
        value,
        measuredAt: column,
        lowest: value,
        highest: value,
      });
    }),
  );
  return buildChart({ anesStart: columns[0], vitalReadings });
}

/** Signs in and opens the Intra-op stage of a running `chart`. Edits stay in the outbox. */
export async function renderChart(chart: Chart, patient = buildPatient()) {
  const api = createPracticeApi({ cases: [buildCase({ chart, patient })] })
    .setResponse('GET /charts/case-1', chart)
    .setProblem('POST /charts/case-1/operations', 500, 'serverError');
  await renderSignedInApp();
  await pressButton(/^Return to the chart/);
  fireEvent(await screen.findByTestId('vitals-grid'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 560 } },
  });
  return api;
}

export function streamHeartRate(value: number, measuredAt: string): void {
  const cell = {
    column: toIsoString(floorToColumn(measuredAt)),
    kind: 'hr',
    monitor: { value, measuredAt, lowest: value, highest: value },
  };
  act(() =>
    MockSocket.pushMessage('/charts/case-1/stream', {
      type: 'cells',
      monitorRevision: 1,
      cells: [cell],
    }),
  );
}
