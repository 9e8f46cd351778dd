import { ratingSchema, type SpottingLocation } from '@spotting/core/wire/locations';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import AppText from '../../components/basics/AppText';
import TextField from '../../components/fields/TextField';
import { useForm } from '../../hooks/useForm';
import { rateLocation, refreshLocations } from '../../hooks/useLocations';
import { t } from '../../i18n/t';
import { showToast } from '../../store/toastStore';
import { airportLabel } from '../../utils/referenceNames';
import CommunityRating from './CommunityRating';
import LocationActions from './LocationActions';
import LocationFormSheet from './LocationFormSheet';
import PlaceSheet from './PlaceSheet';
import StarPicker from './StarPicker';

const formSchema = ratingSchema.extend({ stars: z.coerce.number().pipe(ratingSchema.shape.stars) });

interface Props {
  location: SpottingLocation;
  onMove?: () => void;
  onClose: () => void;
}

/** It stays open after a rating, to show the new average. */
export default function LocationSheet({ location, onMove, onClose }: Props) {
  const { id, name, airportIcao, avgRating, ratingCount, myRating } = location;
  const saved = { stars: `${myRating?.stars ?? 0}`, note: myRating?.note ?? '' };
  const form = useForm(saved, formSchema, async (rating) => {
    // The note shown may be older than one written on another phone.
    await rateLocation(id, { ...rating, keepNote: rating.note === saved.note });
    showToast({ message: t('locations.ratingSaved') });
  });
  const stars = form.field('stars');
  const [isRenaming, setIsRenaming] = useState(false);
  useEffect(refreshLocations, []);

  if (isRenaming) {
    return (
      <PlaceSheet position={location} existing={location} onClose={() => setIsRenaming(false)} />
    );
  }
  const isUnsaved = stars.value !== saved.stars || form.values.note.trim() !== saved.note;
  return (
    <LocationFormSheet
      title={name}
      label={t('locations.saveRating')}
      form={form}
      hasUnsavedChanges={isUnsaved}
      footer={
        !isUnsaved && (
          <LocationActions
            location={location}
            onRename={() => setIsRenaming(true)}
            onMove={onMove}
          />
        )
      }
      onClose={onClose}
    >
      <AppText variant="small" color="muted">
        {airportLabel(airportIcao)}
      </AppText>
      <CommunityRating avgRating={avgRating} ratingCount={ratingCount} />
      <StarPicker
        label={t('locations.yourRating')}
        value={Number(stars.value)}
        error={stars.error}
        onChange={(count) => stars.onChangeText(`${count}`)}
      />
      <TextField
        label={t('locations.note')}
        hint={t('locations.noteHint')}
        multiline
        {...form.field('note')}
      />
    </LocationFormSheet>
  );
}
