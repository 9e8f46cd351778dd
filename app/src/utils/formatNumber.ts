const counts = new Intl.NumberFormat('en');

/** 20000 gives "20,000". */
export const formatCount = (count: number): string =>
  Number.isInteger(count) && Math.abs(count) < 1000 ? String(count) : counts.format(count);

/** Only nothing is "0%", and only everything is "100%". */
export function formatPercent(part: number, whole: number): string {
  if (part <= 0 || whole <= 0) return '0%';
  const percent = Math.floor((part * 100) / whole);
  return percent === 0 ? '<1%' : `${percent}%`;
}
