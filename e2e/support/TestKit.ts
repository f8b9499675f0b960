import { once } from 'node:events';
import { WebSocket } from 'ws';

import type { Schemas } from '../../src/domain/types';

import type { AppDriver } from './AppDriver';
import { API_URL } from './environment';
import type { Practice } from './Practice';
import { getTimeFromNow } from './times';

type Reading = Pick<Schemas['Reading'], 'kind' | 'value'> & Partial<Schemas['Reading']>;

/** A kit at the practice's default office that sends exactly the readings that a flow gives it. */
export class TestKit {
  private constructor(
    private readonly practice: Practice,
    readonly id: string,
    readonly token: string,
  ) {}

  static async create(practice: Practice, name = 'Kit 2'): Promise<TestKit> {
    const officeId = (await practice.getOffice()).id;
    const { id, token } = await practice.callApi<Schemas['KitTokenResponse']>('POST', '/kits', {
      name,
      officeId,
    });
    return new TestKit(practice, id, token);
  }

  async connectChart(chartId: string, startedAt: string): Promise<void> {
    await this.practice.callApi('POST', `/kits/${this.id}/connect`, { chartId, startedAt });
  }

  /** Sends HR and SpO2 once a minute between two minute offsets from now, and returns the first time. */
  async sendSignal(heartRate: number, firstMinute: number, lastMinute = 0): Promise<string> {
    const startedAt = getTimeFromNow(firstMinute);
    const times = Array.from(
      { length: lastMinute - firstMinute + 1 },
      (_, index) => Date.parse(startedAt) + index * 60_000,
    );
    const readings = [...times, ...(lastMinute === 0 ? [Date.now()] : [])]
      .map(time => new Date(time).toISOString())
      .flatMap((measuredAt): Reading[] => [
        { kind: 'hr', value: heartRate, measuredAt },
        { kind: 'spo2', value: 99, measuredAt },
      ]);
    await this.sendReadings(...readings);
    return startedAt;
  }

  /** Resolves when the server has acknowledged the frame. A reading is measured now unless it says otherwise. */
  async sendReadings(...readings: Reading[]): Promise<void> {
    const measuredAt = new Date().toISOString();
    const socket = new WebSocket(`${API_URL.replace('http', 'ws')}/kits/${this.id}/ingest`);
    await once(socket, 'open');
    socket.send(JSON.stringify({ token: this.token }));
    socket.send(
      JSON.stringify({
        sequenceNumber: 1,
        readings: readings.map(reading => ({ measuredAt, ...reading })),
      }),
    );
    await once(socket, 'message');
    socket.close();
  }
}

/** Connects the open chart to its office's only kit, through the kit sheet. */
export async function connectKit({ page }: AppDriver): Promise<void> {
  await page.getByTestId('kit-status').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Connect', exact: true }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}
