import { csvLines } from '@spotting/core/csv/writeCsv';
import { catalog } from '@spotting/data/catalog';
import { generatedLogbook } from './generatedLogbook';

function placeCell(icao = ''): string {
  const airport = catalog.airport(icao);
  return airport ? `${airport.city} / ${airport.name} (${airport.iata}/${icao})` : ' (/)';
}

/** A generated logbook as myFlightradar24 writes one. */
export function flightDiaryCsv(count: number): string {
  const header =
    'Date,"Flight number",From,To,"Dep time","Arr time",Duration,Airline,Aircraft,Registration,"Seat number","Seat type","Flight class","Flight reason",Note,Dep_id,Arr_id,Airline_id,Aircraft_id';
  const rows = generatedLogbook(count).map((entry) => {
    const airline = catalog.airline(entry.airlineId ?? '');
    const type = catalog.aircraftType(entry.aircraftTypeCode);
    const time = entry.observedAt.slice(11, 19);
    return [
      entry.observedAt.slice(0, 10),
      entry.flightNumber ?? '',
      `"${placeCell(entry.airportIcao)}"`,
      `"${placeCell(entry.destIcao ?? 'EGLL')}"`,
      `${time},${time},02:10:00`,
      `"${airline?.name ?? ''} (${airline?.iata ?? ''}/${airline?.id ?? ''})"`,
      `"${type?.name ?? ''} (${type?.code ?? ''})"`,
      `${entry.registrationRaw},14A,1,1,1,${JSON.stringify(entry.notes ?? '')},1,2,3,4`,
    ].join();
  });
  return `\n${header}\n${rows.join('\n')}\n`;
}

/** The same as a spotter's own sheet, with names for codes and the day first. */
export function spreadsheetCsv(count: number, seed?: number): string {
  const rows = generatedLogbook(count, seed).map((entry) => [
    entry.registrationRaw,
    catalog.aircraftType(entry.aircraftTypeCode)?.name ?? '',
    catalog.airline(entry.airlineId ?? '')?.name ?? '',
    catalog.airport(entry.airportIcao)?.name ?? '',
    entry.observedAt.slice(0, 10).split('-').reverse().join('/'),
    entry.observedAt.slice(11, 16),
    entry.notes ?? '',
  ]);
  return csvLines([['Reg', 'Type', 'Operator', 'Location', 'Date', 'Time', 'Remarks'], ...rows]);
}
