import { buildLocalUrl, type DevSettings } from './devSettings';

const REQUEST_TIMEOUT_MS = 5000;

async function isUrlResponding(url: string): Promise<boolean> {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
    return response.ok;
  } catch {
    return false;
  }
}

/** Returns whether the API, Metro and the browser preview all answer. */
export async function areDevServersReady(settings: DevSettings): Promise<boolean> {
  const urls = [
    `${buildLocalUrl(settings.host, settings.apiPort)}/health`,
    `${buildLocalUrl(settings.host, settings.metroPort)}/status`,
    buildLocalUrl(settings.host, settings.previewPort),
  ];
  const results = await Promise.all(urls.map(isUrlResponding));
  return results.every(Boolean);
}
