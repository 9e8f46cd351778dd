import { nearestAirport } from '@spotting/core/map/nearestAirport';
import { doubtfulDistance, nearDuplicate } from '@spotting/core/map/placeDoubts';
import type { Position } from '@spotting/core/map/sphere';
import { newLocationSchema, type SpottingLocation } from '@spotting/core/wire/locations';
import { catalog } from '@spotting/data/catalog';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import TextField from '../../components/fields/TextField';
import AirportPicker from '../../components/pickers/AirportPicker';
import Notice from '../../components/status/Notice';
import { useForm } from '../../hooks/useForm';
import { addLocation, changeLocation, useLocations } from '../../hooks/useLocations';
import { t } from '../../i18n/t';
import { showToast } from '../../store/toastStore';
import { airportShortLabel } from '../../utils/referenceNames';
import LocationFormSheet from './LocationFormSheet';

const formSchema = newLocationSchema.pick({ name: true });

interface Props {
  position: Position;
  /** The user's own location, to rename it or to move it to `position`. Left out, one is added. */
  existing?: SpottingLocation;
  onClose: () => void;
}

export default function PlaceSheet({ position: { lat, lon }, existing, onClose }: Props) {
  // One id for every try, so that a lost reply cannot add the location twice.
  const [id] = useState(() => existing?.id ?? randomUUID());
  const [airportIcao, setAirportIcao] = useState(
    () => existing?.airportIcao ?? nearestAirport({ lat, lon }, catalog.allAirports())?.icao ?? '',
  );
  const savedName = existing?.name ?? '';
  const form = useForm({ name: savedName }, formSchema, async ({ name }) => {
    await (existing ? changeLocation : addLocation)({ id, airportIcao, name, lat, lon });
    onClose();
    showToast({ message: t(existing ? 'locations.changed' : 'locations.added', { name }) });
  });

  const { name } = form.values;
  const { data: atAirport = [] } = useLocations({ airportIcao });
  const duplicate = nearDuplicate({ id, name, lat, lon }, atAirport);
  const airport = catalog.airport(airportIcao);
  const km = airport && doubtfulDistance({ lat, lon }, airport);
  const isMoved =
    existing &&
    (existing.lat !== lat || existing.lon !== lon || existing.airportIcao !== airportIcao);

  return (
    <LocationFormSheet
      title={t(existing ? 'locations.edit' : 'locations.new')}
      label={t(existing ? 'locations.save' : 'locations.add')}
      form={form}
      hasUnsavedChanges={isMoved || name.trim() !== savedName}
      onClose={onClose}
    >
      <TextField
        label={t('locations.name')}
        hint={t('locations.nameHint', { lat: lat.toFixed(4), lon: lon.toFixed(4) })}
        {...form.field('name')}
      />
      <AirportPicker label={t('pickers.airport')} value={airportIcao} onChange={setAirportIcao} />
      {duplicate && (
        <Notice tone="accent" message={t('locations.duplicate', { name: duplicate.name })} />
      )}
      {km !== undefined && (
        <Notice
          tone="accent"
          message={t('locations.far', { km, airport: airportShortLabel(airportIcao) })}
        />
      )}
    </LocationFormSheet>
  );
}
