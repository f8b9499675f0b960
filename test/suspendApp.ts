import { act } from '@testing-library/react-native';

import type { createFakePlatform } from '../dev/fakes/platform';
import { MINUTE_MS } from '../src/domain/time';

/** Resumes the app as if it had entered the background 5 minutes ago, which locks it. */
export function suspendApp(platform: ReturnType<typeof createFakePlatform>): void {
  const enteredAt = Date.now() - 5 * MINUTE_MS;
  act(() => {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(enteredAt);
    platform.setInBackground(true);
    clock.mockRestore();
    platform.setInBackground(false);
  });
}
