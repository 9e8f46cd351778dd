import type { Resolved } from './resolved';

/** IATA codes that have changed hands: the earlier holder, and the first day it no longer was. */
type MovedCodes = Record<string, [icao: string, until: string] | undefined>;

// Both lists are model-compiled.
export const MOVED_AIRPORT_CODES: MovedCodes = {
  ATH: ['LGAT', '2001-03-28'],
  BKK: ['VTBD', '2006-09-28'],
  BLR: ['VOBG', '2008-05-24'],
  DOH: ['OTBD', '2014-05-27'],
  DUR: ['FADN', '2010-05-01'],
  HKG: ['VHHX', '1998-07-06'],
  HYD: ['VOHY', '2008-03-23'],
  ISB: ['OPRN', '2018-05-03'],
  IST: ['LTBA', '2019-04-06'],
  KUL: ['WMSA', '1998-06-30'],
  NGO: ['RJNA', '2005-02-17'],
  OSL: ['ENFB', '1998-10-08'],
  UIO: ['SEQU', '2013-02-20'],
};

export const MOVED_AIRLINE_CODES: MovedCodes = {
  AB: ['BER', '2017-10-28'],
  AZ: ['AZA', '2021-10-15'],
  BD: ['BMA', '2012-10-28'],
  BE: ['BEE', '2023-01-29'],
  CO: ['COA', '2012-03-04'],
  KM: ['AMC', '2024-03-31'],
  MT: ['TCX', '2019-09-24'],
  NW: ['NWA', '2010-02-01'],
  PA: ['PAA', '1991-12-05'],
  SN: ['SAB', '2001-11-08'],
  TW: ['TWA', '2001-12-02'],
  VX: ['VRD', '2018-04-25'],
  ZB: ['MON', '2017-10-03'],
};

/** Airports that are still there, under another IATA code than older logbooks have. */
export const RETIRED_AIRPORT_CODES: Record<string, string | undefined> = {
  EAP: 'LFSB',
  FRU: 'UCFM',
  KIV: 'LUKK',
  MLH: 'LFSB',
  SXF: 'EDDB',
  TSE: 'UACC',
};

/** The ICAO code that was meant on that date, or an empty one if nobody known held it. */
export function codeOnDate({ code, iata }: Resolved, date: string, moved: MovedCodes): string {
  const earlier = iata === undefined ? undefined : moved[iata];
  return earlier && date < earlier[1] ? earlier[0] : code;
}
