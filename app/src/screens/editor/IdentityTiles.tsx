import { UNLISTED } from '@spotting/core/reference/records';
import { catalog } from '@spotting/data/catalog';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import AircraftTypeSheet from '../../components/pickers/AircraftTypeSheet';
import AirlineSheet from '../../components/pickers/AirlineSheet';
import AirportSheet from '../../components/pickers/AirportSheet';
import Notice from '../../components/status/Notice';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { t } from '../../i18n/t';
import {
  aircraftTypeLabel,
  airportLabel,
  airportShortLabel,
  operatorLabel,
} from '../../utils/referenceNames';
import { useEditor, useEditorState } from './editorContext';
import Tile, { type TileName } from './Tile';

const FITS_IN_TILE = 18;

/** "Dash 8-400", where "De Havilland Canada" would leave no room for it. */
function modelOf(code: string): string {
  const name = aircraftTypeLabel(code);
  const maker = catalog.aircraftType(code)?.manufacturer ?? '';
  const model = name.slice(maker.length).trim();
  // A bare number says little without its maker.
  return name.length > FITS_IN_TILE && /[a-z]/i.test(model) ? model : name;
}

/** Airline, type and airport side by side: what one tap will save. */
export default function IdentityTiles({ onPicked }: { onPicked?: () => void }) {
  const { drafts } = useEditor();
  const { type, airport, placeName, lacksAirport, isDoubtful, ...operator } = useEditorState(
    ({ values, problems, draft: { carried, chosen } }) => ({
      airlineId: values.airlineId,
      operatorName: values.operatorName,
      type: values.aircraftTypeCode,
      airport: values.airportIcao,
      placeName: values.airportIcao === UNLISTED ? values.placeName : undefined,
      lacksAirport: problems.airportIcao !== undefined,
      isDoubtful:
        carried.isDoubtful && !chosen.airportIcao && values.airportIcao === carried.airportIcao,
    }),
  );
  const stacked = useIsTextLarge();
  const [open, setOpen] = useState<TileName>();
  const close = () => setOpen(undefined);

  const wasOpen = useRef(false);
  useEffect(() => {
    if (wasOpen.current && !open && !drafts.state.getState().values.registrationRaw) onPicked?.();
    wasOpen.current = open !== undefined;
  }, [open, drafts, onPicked]);

  const tile = { stacked, onPress: setOpen };
  return (
    <View style={styles.section}>
      <View style={[styles.section, !stacked && styles.sideBySide]}>
        <Tile {...tile} name="airline" value={operatorLabel(operator)} />
        <Tile
          {...tile}
          name="type"
          value={type === UNLISTED ? t('editor.unknown') : type && aircraftTypeLabel(type)}
          essence={type && type !== UNLISTED ? modelOf(type) : undefined}
        />
        <Tile
          {...tile}
          name="airport"
          value={placeName || (airport && airportLabel(airport))}
          invalid={lacksAirport}
        />
      </View>
      {lacksAirport && (
        <AppText role="alert" aria-live="polite" variant="small" color="error">
          {t('editor.chooseAirport')}
        </AppText>
      )}
      {isDoubtful && airport && (
        <Notice
          tone="accent"
          icon="globe"
          message={t('editor.awayFromHome', { place: airportShortLabel(airport) })}
          action={{ label: t('editor.change'), onPress: () => setOpen('airport') }}
        />
      )}
      {open === 'airline' && (
        <AirlineSheet
          value={operator}
          onPick={({ airlineId = '', operatorName = '' }) =>
            drafts.choose({ airlineId, operatorName })
          }
          onClose={close}
        />
      )}
      {open === 'type' && (
        <AircraftTypeSheet
          value={type}
          onPick={(aircraftTypeCode) => drafts.choose({ aircraftTypeCode })}
          onClose={close}
        />
      )}
      {open === 'airport' && (
        <AirportSheet
          allowUnlisted
          value={airport}
          onPick={(airportIcao) => drafts.choose({ airportIcao })}
          onName={(name) => drafts.choose({ airportIcao: UNLISTED, placeName: name })}
          onClose={close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 6 }, sideBySide: { flexDirection: 'row' } });
