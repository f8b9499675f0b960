import { randomUUID } from 'node:crypto';

import type { Billing } from '../../src/domain/billing/types';

import type { AppDriver } from './AppDriver';
import type { Appointment, Practice } from './Practice';
import { setRate } from './rates';
import { getTimeFromNow } from './times';

export const PATIENT_NAME = 'Noah Bennett';
export const UNCONFIRMED_TEXT = "Couldn't confirm — check payment history";

type GatewayOutcome = 'succeed' | 'decline' | 'timeoutBeforeCharge' | 'timeoutAfterCharge';

/** A self-pay case at $12.50 a minute, whose $750 deposit covers 60 minutes. */
export class BillingCase {
  private readonly anesStart = getTimeFromNow(-100);

  private constructor(
    private readonly practice: Practice,
    private readonly appointment: Appointment,
    private readonly name: string,
  ) {}

  static async create(practice: Practice, name = PATIENT_NAME): Promise<BillingCase> {
    await setRate(practice);
    const patient = await practice.createPatient({ name, email: 'bennett@example.com' });
    const appointment = await practice.createAppointment({
      patientId: patient.id,
      scheduledStart: getTimeFromNow(-105),
      depositCents: 75_000,
      depositCoversMin: 60,
    });
    return new BillingCase(practice, appointment, name);
  }

  /** Also pays the deposit with a Visa 4242 that is saved, and charts 75 minutes. */
  static async createWithOverage(practice: Practice, name = PATIENT_NAME): Promise<BillingCase> {
    const billingCase = await BillingCase.create(practice, name);
    await billingCase.connectGateway();
    await practice.callApi('POST', `/appointments/${billingCase.appointment.id}/deposit-payments`, {
      idempotencyKey: randomUUID(),
      method: 'link',
      amountCents: 75_000,
    });
    await billingCase.payOpenLink();
    await billingCase.getBilling();
    await billingCase.chartMinutes(75);
    return billingCase;
  }

  connectGateway(): Promise<void> {
    return this.practice.callApi('PUT', '/billing/gateway', { apiKey: randomUUID() });
  }

  setGatewayOutcome(outcome: GatewayOutcome): Promise<void> {
    return this.practice.callApi('PUT', '/dev/gateway/outcome', { outcome });
  }

  startCase(): Promise<void> {
    return this.practice.startChart(this.appointment, { anesStart: this.anesStart });
  }

  chartMinutes(minuteCount: number): Promise<void> {
    const anesEnd = new Date(Date.parse(this.anesStart) + minuteCount * 60_000).toISOString();
    return this.practice.startChart(this.appointment, { anesStart: this.anesStart, anesEnd });
  }

  getBilling(): Promise<Billing> {
    return this.practice.callApi('GET', `/appointments/${this.appointment.id}/billing`);
  }

  /** Returns the state and amount of each attempt on the overage. */
  async listOveragePayments(): Promise<[string, number][]> {
    const { payments } = await this.getBilling();
    return payments
      .filter(({ kind }) => kind === 'overage')
      .map(({ state, amountCents }) => [state, amountCents]);
  }

  /** Submits the fake gateway's page as a payer who agrees to save the card. */
  async payOpenLink(): Promise<void> {
    const linkUrl = (await this.getBilling()).payments[0]?.linkUrl;
    if (!linkUrl) {
      throw new Error('The newest payment has no linkUrl');
    }
    await fetch(linkUrl, { method: 'POST', body: new URLSearchParams({ consent: 'on' }) });
  }

  async openScreen(app: AppDriver): Promise<void> {
    await app.openDrawer(this.name);
    await app.pressButtons('Open billing');
    await app.getText('Payment history').waitFor();
  }

  async signInAndOpen(app: AppDriver, role: keyof Practice['members'] = 'provider'): Promise<void> {
    await app.signIn(this.practice.members[role].user.email);
    await this.openScreen(app);
  }
}
