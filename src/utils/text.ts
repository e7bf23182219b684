/** Returns `4,128` for 4128 and `9.5` for 9.5. */
export function formatNumber(value: number): string {
  return String(value).replace(/\d+/, (integerDigits) =>
    integerDigits.replaceAll(/\B(?=(\d{3})+$)/g, ','),
  );
}

/** Returns `1 day`, `9 days` or `2.5 days`. */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
