import type { RecoveryScore } from './types';

export const ALDRETE_ITEMS = [
  'activity',
  'breathing',
  'circulation',
  'consciousness',
  'oxygenation',
] as const;
export const ALDRETE_READY_TOTAL = 9;

export type AldreteAnswers = Pick<RecoveryScore, (typeof ALDRETE_ITEMS)[number]>;

export function isScoreComplete(answers: Partial<AldreteAnswers>): answers is AldreteAnswers {
  return ALDRETE_ITEMS.every(item => answers[item] !== undefined);
}

export function getScoreTotal(answers: AldreteAnswers): number {
  return ALDRETE_ITEMS.reduce((total, item) => total + answers[item], 0);
}
