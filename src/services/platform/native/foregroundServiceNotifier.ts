import { AppState } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidVisibility,
  type Event,
  EventType,
  type Notification,
} from 'react-native-notify-kit';

import type { CaseCardState } from '../../../domain/caseCard';
import { joinDetails } from '../../../domain/text';
import { colors } from '../../../styles/colors';
import { t } from '../../../translations';
import { WriteQueue } from '../../storage/WriteQueue';
import type { Notifier } from '../notifier';

import { PressEmitter } from './PressEmitter';

const CHANNEL_ID = 'case-card';
const NOTIFICATION_ID = 'case-card';

function buildNotification(state: CaseCardState): Notification {
  const vitalsText = joinDetails(...state.vitals.map(({ label, value }) => `${label} ${value}`));
  return {
    id: NOTIFICATION_ID,
    title: vitalsText || state.title,
    body: state.caption,
    data: { chartId: state.chartId },
    android: {
      channelId: CHANNEL_ID,
      asForegroundService: true,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      smallIcon: 'ic_logo',
      color: colors.primary,
      visibility: AndroidVisibility.PUBLIC,
      showChronometer: true,
      timestamp: state.startedAt,
      pressAction: { id: 'default', launchActivity: 'default' },
    },
  };
}

/** Android's card. Its foreground service keeps timers and sockets running in the background. */
export function createForegroundServiceNotifier(): Notifier {
  const presses = new PressEmitter();
  const updates = new WriteQueue();
  let isServiceStarted = false;
  let finishServiceTask: (() => void) | undefined;

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      presses.emitPress(detail.notification?.data?.chartId);
    }
  }

  async function applyState(state: CaseCardState | null): Promise<void> {
    if (state === null) {
      if (isServiceStarted) {
        isServiceStarted = false;
        await notifee.stopForegroundService();
        finishServiceTask?.();
      }
      return;
    }
    // Android refuses to start a foreground service from the background.
    if (isServiceStarted || AppState.currentState === 'active') {
      await notifee.displayNotification(buildNotification(state));
      isServiceStarted = true;
    }
  }

  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishServiceTask = resolve;
      }),
  );
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async register() {
      // A lock screen hides low-importance notifications by default. The channel has no sound.
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: t('caseCard.title'),
        importance: AndroidImportance.DEFAULT,
        visibility: AndroidVisibility.PUBLIC,
        vibration: false,
        badge: false,
      });
      await notifee.requestPermission();
    },
    onMessage: listener => presses.setListener(listener),
    // In order, so that an update in flight cannot restart the service after its removal.
    showCaseCard: state => updates.enqueueWrite(() => applyState(state)),
  };
}
