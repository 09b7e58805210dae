import {LIMITS} from '../limits';

const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

/** Returns the first of CODE~2, CODE~3, … that is free, shortened to the code length limit. */
export function createSuffixedCode(
  code: string,
  isCodeTaken: (candidate: string) => boolean,
): string {
  for (let suffixNumber = 2; ; suffixNumber += 1) {
    const suffix = `~${suffixNumber}`;
    const prefix = code
      .slice(0, LIMITS.plantCodeLength - suffix.length)
      .replace(TRAILING_HIGH_SURROGATE_PATTERN, '');
    if (!isCodeTaken(prefix + suffix)) {
      return prefix + suffix;
    }
  }
}
