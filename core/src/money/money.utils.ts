/** A decimal string with two fraction digits, such as "2.50" or "-7.50". */
export type Money = string;

const DECIMAL_PATTERN = /^(-?)(\d+)(?:\.(\d{1,2}))?$/;
const MONEY_INPUT_PATTERN = /^(?=.*\d)(\d{0,6})(?:[.,](\d{0,2}))?$/;

export function convertToHundredths(amount: Money): number {
  const match = DECIMAL_PATTERN.exec(amount);
  if (!match) {
    throw new RangeError(
      `amount=${amount} is not a decimal with at most 2 fraction digits`,
    );
  }
  const [, sign, integerDigits, fractionDigits = ''] = match;
  const hundredths = Number(integerDigits + fractionDigits.padEnd(2, '0'));
  return sign ? -hundredths : hundredths;
}

export function convertToMoney(hundredths: number): Money {
  const digits = String(Math.abs(hundredths)).padStart(3, '0');
  const sign = hundredths < 0 ? '-' : '';
  return `${sign}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/**
 * Parses a typed non-negative amount with a decimal point or comma. Returns
 * undefined for other text, including the ambiguous "1,234".
 */
export function parseMoneyInput(text: string): Money | undefined {
  const match = MONEY_INPUT_PATTERN.exec(text.trim());
  if (!match) {
    return undefined;
  }
  const [, integerDigits, fractionDigits = ''] = match;
  return convertToMoney(Number(integerDigits + fractionDigits.padEnd(2, '0')));
}

export function sumMoney(amounts: readonly Money[]): Money {
  return convertToMoney(
    amounts.reduce((total, amount) => total + convertToHundredths(amount), 0),
  );
}
