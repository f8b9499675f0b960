import english from '../../src/translations/en/kiosk.json';
import spanish from '../../src/translations/es/kiosk.json';

import type { AppDriver } from './AppDriver';

/** Pairs of fractions of the pad's width and height. */
const SIGNATURE_POINTS = [
  [0.15, 0.7],
  [0.25, 0.2],
  [0.3, 0.72],
  [0.42, 0.4],
  [0.48, 0.7],
  [0.6, 0.45],
  [0.66, 0.68],
  [0.88, 0.5],
] as const;

/** Fills in the kiosk as a child's mother. No method but `completeForms` leaves its step. */
export class KioskDriver {
  readonly text: typeof english;

  constructor(
    private readonly app: AppDriver,
    language: 'en' | 'es' = 'en',
  ) {
    this.text = language === 'en' ? english : spanish;
  }

  async continueTo(step: { title: string }): Promise<void> {
    await this.app.pressButtons(this.text.next);
    await this.app.page.getByRole('heading', { name: step.title, exact: true }).waitFor();
  }

  async fillSigner(): Promise<void> {
    await this.app.selectOption(this.text.signer.relationships.mother);
    await this.app.getField(this.text.signer.name).fill('Elena Torres');
  }

  async fillDetails(dob: string): Promise<void> {
    const { details } = this.text;
    await this.app.getField(details.birthMonth).fill(dob.slice(5, 7));
    await this.app.getField(details.birthDay).fill(dob.slice(8));
    await this.app.getField(details.birthYear).fill(dob.slice(0, 4));
    await this.app.getField(details.phone).fill('(415) 555-0100');
  }

  /** Answers no to everything but asthma. */
  async fillHistory(): Promise<void> {
    const { history, yes, no } = this.text;
    for (const button of await this.app.page.getByRole('radio', { name: no, exact: true }).all()) {
      await button.click();
    }
    await this.app.selectOption(yes, history.conditions.asthma);
    await this.app.selectOption(history.followUps.weeklyRescueInhaler);
  }

  async fillMedications(): Promise<void> {
    await this.app.selectOption(this.text.yes);
    await this.app.getField(this.text.medications.name).fill('Albuterol');
    await this.app.selectOption(this.text.medications.lastTakenChoices.yesterday);
  }

  async fillAllergies(): Promise<void> {
    await this.app.selectOption(this.text.yes);
    await this.app.getField(this.text.allergies.substance).fill('Amoxicillin');
    await this.app.selectOption(this.text.allergies.reactions.rash);
  }

  async requestPhoto(): Promise<void> {
    await this.app.pressButtons(
      `${this.text.photos.add}: ${this.text.photos.slots.insuranceFront}`,
    );
  }

  async waitForPhoto(): Promise<void> {
    const { camera, photos } = this.text;
    await this.app.getButton(`${camera.retake}: ${photos.slots.insuranceFront}`).waitFor();
  }

  async takePhoto(): Promise<void> {
    const { capture, retake, accept } = this.text.camera;
    await this.requestPhoto();
    await this.app.pressButtons(capture, retake, capture, accept);
  }

  async acceptConsents(): Promise<void> {
    for (const label of Object.values(this.text.consents.accept)) {
      await this.app.selectOption(label);
    }
  }

  async drawSignature(): Promise<void> {
    const { page } = this.app;
    await this.app.getButton(this.text.consents.clear).scrollIntoViewIfNeeded();
    const box = await page.getByRole('img', { name: this.text.consents.pad }).boundingBox();
    if (box === null) {
      throw new Error('The signature pad is not visible');
    }
    for (const [index, [x, y]] of SIGNATURE_POINTS.entries()) {
      await page.mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: 2 });
      if (index === 0) {
        await page.mouse.down();
      }
    }
    await page.mouse.up();
  }

  /** Goes from the first step to the lock. */
  async completeForms(dob: string, addPhoto = () => this.takePhoto()): Promise<void> {
    const { text } = this;
    await this.fillSigner();
    await this.continueTo(text.details);
    await this.fillDetails(dob);
    await this.continueTo(text.history);
    await this.fillHistory();
    await this.continueTo(text.medications);
    await this.fillMedications();
    await this.continueTo(text.allergies);
    await this.fillAllergies();
    await this.continueTo(text.photos);
    await addPhoto();
    await this.waitForPhoto();
    await this.continueTo(text.consents);
    await this.acceptConsents();
    await this.drawSignature();
    await this.continueTo(text.review);
    await this.app.pressButtons(text.submit);
    await this.app.getText(text.closed.submitted).waitFor();
  }
}
