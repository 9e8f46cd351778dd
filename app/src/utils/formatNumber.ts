const counts = new Intl.NumberFormat('en');

/** 20000 gives "20,000". */
export const formatCount = (count: number): string =>
  Number.isInteger(count) && Math.abs(count) < 1000 ? String(count) : counts.format(count);

/** 1234567 gives "1.2 MB". */
export function formatBytes(bytes: number): string {
  const [amount, unit] = bytes < 999.5e6 ? [bytes / 1e6, 'MB'] : [bytes / 1e9, 'GB'];
  if (bytes > 0 && amount < 0.05) return `${Math.ceil(bytes / 1000)} KB`;
  return `${Number(amount.toFixed(amount < 10 ? 1 : 0))} ${unit}`;
}

/** Only nothing is "0%", and only everything is "100%". */
export function formatPercent(part: number, whole: number): string {
  if (part <= 0 || whole <= 0) return '0%';
  const percent = Math.floor((part * 100) / whole);
  return percent === 0 ? '<1%' : `${percent}%`;
}
