import type { AppDriver } from './AppDriver';

/** Saves the loading and error states of the screen that `openScreen` opens, then lets `url` load. */
export async function saveQueryStates(
  app: AppDriver,
  name: string,
  url: string,
  openScreen: () => Promise<void>,
): Promise<void> {
  let failRequests = () => {};
  const failure = new Promise<void>(resolve => (failRequests = resolve));
  await app.page.route(url, route => failure.then(() => route.abort()));
  await openScreen();
  await app.saveScreenshot(`${name}-loading`);

  failRequests();
  await app.getButton('Retry').waitFor();
  await app.saveScreenshot(`${name}-error`);

  // A poll can succeed before the press, and remove the button.
  await app.page.unroute(url);
  await app
    .getButton('Retry')
    .evaluateAll(buttons => buttons.forEach(button => (button as HTMLElement).click()));
}
