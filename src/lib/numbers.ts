const NUMBER_FORMAT = new Intl.NumberFormat("ja-JP");

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

export function formatYen(amountYen: number): string {
  return `¥${formatNumber(amountYen)}`;
}
