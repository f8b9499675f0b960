import type { AppDriver } from './AppDriver';

/** Presses Add file, and picks a file with this name and content. */
export async function addFile(app: AppDriver, name: string, buffer: Buffer): Promise<void> {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButtons('Add file'),
  ]);
  await fileChooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}
