import { nearestAirport } from '@spotting/core/map/nearestAirport';
import type { Position } from '@spotting/core/map/sphere';
import { newLocationSchema } from '@spotting/core/wire/locations';
import { catalog } from '@spotting/data/catalog';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import AirportPicker from '../../components/pickers/AirportPicker';
import TextField from '../../components/fields/TextField';
import { useForm } from '../../hooks/useForm';
import { addLocation } from '../../hooks/useLocations';
import { t } from '../../i18n/t';
import { showToast } from '../../store/toastStore';
import LocationFormSheet from './LocationFormSheet';

const formSchema = newLocationSchema.pick({ name: true });

interface Props {
  position: Position;
  onClose: () => void;
}

export default function NewLocationSheet({ position: { lat, lon }, onClose }: Props) {
  // One id for every try, so that a lost reply cannot add the location twice.
  const [id] = useState(() => randomUUID());
  const [airportIcao, setAirportIcao] = useState(
    () => nearestAirport({ lat, lon }, catalog.allAirports())?.icao ?? '',
  );
  const form = useForm({ name: '' }, formSchema, async ({ name }) => {
    await addLocation({ id, airportIcao, name, lat, lon });
    onClose();
    showToast({ message: t('locations.added', { name }) });
  });
  return (
    <LocationFormSheet
      title={t('locations.new')}
      label={t('locations.add')}
      form={form}
      hasUnsavedText={form.values.name.trim() !== ''}
      onClose={onClose}
    >
      <TextField
        label={t('locations.name')}
        hint={t('locations.nameHint', { lat: lat.toFixed(4), lon: lon.toFixed(4) })}
        {...form.field('name')}
      />
      <AirportPicker label={t('pickers.airport')} value={airportIcao} onChange={setAirportIcao} />
    </LocationFormSheet>
  );
}
