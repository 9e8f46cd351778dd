import { memoize } from '@spotting/core/text/memoize';

export type ZoneAt = (lat: number, lon: number) => string;

interface Place {
  country: string;
  lat: number;
  lon: number;
  listedZone?: string;
}

/** The zone map is coarse, and is trusted only this far from a border. */
const BORDER_DEGREES = 0.8;

/** The long-standing spelling of a zone, which older phones know too. */
const canonical = memoize(
  (timeZone) => new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone,
);

const zonesOfCountry = memoize((country) => {
  const locale = new Intl.Locale('und', { region: country }) as Intl.Locale & {
    timeZones?: string[];
    getTimeZones?(): string[];
  };
  return locale.getTimeZones?.() ?? locale.timeZones ?? [];
});

/** Settles between the zone that a source lists, which is sometimes wrong, and the zone map. */
export function zoneOfAirport({ country, lat, lon, listedZone }: Place, zoneAt: ZoneAt): string {
  // China's airports all keep Beijing time, whatever the clocks of Xinjiang say.
  if (country === 'CN') return 'Asia/Shanghai';
  const possible = zonesOfCountry(country);
  const mapped = canonical(zoneAt(lat, lon));
  const listed = listedZone && /^\w+(\/[\w-]+)+$/.test(listedZone) && canonical(listedZone);
  if (!possible.includes(mapped)) return listed || (possible.length === 1 && possible[0]) || mapped;
  if (!listed || !possible.includes(listed)) return mapped;

  const steps = [-BORDER_DEGREES, 0, BORDER_DEGREES];
  const nearBorder = steps.some((north) =>
    steps.some((east) => {
      const [nearLat, nearLon] = [Math.max(-90, lat + north), ((lon + east + 540) % 360) - 180];
      return canonical(zoneAt(nearLat, nearLon)) !== mapped;
    }),
  );
  return nearBorder ? listed : mapped;
}
