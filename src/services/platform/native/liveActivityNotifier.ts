import { Linking, NativeModules } from 'react-native';

import type { Notifier } from '../notifier';

import { PressEmitter } from './PressEmitter';

const CHART_URL_PATTERN = /^tidemark:\/\/charts\/([\w-]+)$/;

/** Implemented by ios/Tidemark/CaseActivityModule.swift. */
interface CaseActivityModule {
  showActivity(chartId: string, stateJson: string): Promise<void>;
  endActivities(): Promise<void>;
}

/** iOS's card. While iOS suspends the app, its timer runs on and its vitals turn stale. */
export function createLiveActivityNotifier(): Notifier {
  const caseActivity: CaseActivityModule = NativeModules.CaseActivityModule;
  const presses = new PressEmitter();
  const handleUrl = (url?: string | null) => presses.emitPress(url?.match(CHART_URL_PATTERN)?.[1]);

  void Linking.getInitialURL().then(handleUrl);
  Linking.addEventListener('url', event => handleUrl(event.url));

  return {
    // iOS asks for permission on the first Live Activity itself.
    register: () => Promise.resolve(),
    onMessage: listener => presses.setListener(listener),
    showCaseCard: state =>
      state
        ? caseActivity.showActivity(state.chartId, JSON.stringify(state))
        : caseActivity.endActivities(),
  };
}
