import { dayOf } from '@spotting/core/entry/entry';
import { catalog } from '@spotting/data/catalog';
import { useState } from 'react';
import { useToday } from '../../hooks/useToday';
import type { LocalEntry } from '../../services/logbook/localEntry';
import { useHomeAirport } from '../../store/homeAirportStore';
import { useLogbook } from '../../store/logbookStore';

/** Where the latest entry of today leaves its spotter. The entries are newest first. */
function airportOn(today: string, entries: readonly LocalEntry[]): string | undefined {
  const latest = entries.find((entry) => dayOf(entry) <= today);
  if (!latest || dayOf(latest) !== today) return undefined;
  const icao = (latest.kind === 'flown' && latest.destIcao) || latest.airportIcao;
  return catalog.airport(icao)?.icao;
}

/** The airport chosen today, or else today's in the logbook, the one seen last, or home. */
export function useLiveAirport(seenLast: string | undefined) {
  const today = useToday();
  const home = useHomeAirport();
  const logged = useLogbook(({ entries }) => airportOn(today, entries));
  const [chosen, setChosen] = useState<{ icao: string; day: string }>();
  return {
    icao: (chosen?.day === today ? chosen.icao : logged) ?? chosen?.icao ?? seenLast ?? home,
    choose: (icao: string) => setChosen({ icao, day: today }),
  };
}
