export function hasNativeErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Object && 'code' in error && codes.includes(String(error.code));
}
