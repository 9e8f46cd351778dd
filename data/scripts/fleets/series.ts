import type { Airline } from '@spotting/core/reference/records';
import { readdirSync, readFileSync } from 'node:fs';

export interface ListedAircraft {
  registration: string;
  typeCode: string;
}

export interface ListedFleet {
  airline: Airline;
  aircraft: ListedAircraft[];
}

const ALPHABET = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const GROUP = /\[([A-Z-]+)\]|\{([\d,-]+)\}/;

function letters(group: string, skipped: string): string[] {
  return [...group.matchAll(/([A-Z])(?:-([A-Z]))?/g)].flatMap(([, first = '', last]) =>
    last ? ALPHABET.filter((c) => c >= first && c <= last && !skipped.includes(c)) : [first],
  );
}

function numbers(group: string): string[] {
  return group.split(',').flatMap((range) => {
    const [first = '', last = first] = range.split('-');
    return Array.from({ length: Number(last) - Number(first) + 1 }, (_, step) =>
      String(Number(first) + step).padStart(first.length, '0'),
    );
  });
}

/** `G-EUP[DJ-L]` or `JA{01-03,14}XJ` as single registrations. Ranges leave out `skipped` letters. */
export function expandSeries(series: string, skipped = ''): string[] {
  const match = GROUP.exec(series);
  if (!match) {
    if (!/^[A-Z0-9+-]+$/.test(series)) throw new Error(`"${series}" is not a registration series.`);
    return [series];
  }
  const [group, letterGroup, numberGroup = ''] = match;
  const parts = letterGroup ? letters(letterGroup, skipped) : numbers(numberGroup);
  return parts.flatMap((part) => expandSeries(series.replace(group, part), skipped));
}

function readSeriesFile(text: string): ListedFleet[] {
  return text
    .replace(/^#.*$/gm, '')
    .split(/^airline /m)
    .slice(1)
    .map((section) => {
      const [heading = '', ...lines] = section.split('\n');
      const [id = '', name = '', iata, country = ''] = heading.split(' | ');
      const skipped = /^skip (\w+)/m.exec(section)?.[1];
      const aircraft = lines.flatMap((line) => {
        const [typeCode = '', ...series] = line.trim().split(/\s+/);
        if (typeCode === 'skip') return [];
        return series
          .flatMap((one) => expandSeries(one, skipped))
          .map((registration) => ({ registration, typeCode }));
      });
      return { airline: { id, name, iata, country }, aircraft };
    });
}

export const readSeriesFolder = (folder: URL): ListedFleet[] =>
  readdirSync(folder)
    .filter((file) => file.endsWith('.txt'))
    .flatMap((file) => readSeriesFile(readFileSync(new URL(file, folder), 'utf8')));
