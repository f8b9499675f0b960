import { en } from './en';

const messagesByCode: Record<string, string | undefined> = Object.assign(
  {},
  ...Object.values(en).map(area => ('errors' in area ? area.errors : {})),
);

export function getMessageForCode(code: string): string {
  return messagesByCode[code] ?? en.common.errors.unknown;
}
