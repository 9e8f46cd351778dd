import { useState } from 'react';
import { t } from '../../i18n/t';
import { airportLabel } from '../../utils/referenceNames';
import type { IconName } from '../basics/Icon';
import type { FieldProps } from '../fields/Field';
import PickerField from '../fields/PickerField';
import AirportSheet from './AirportSheet';

interface Props extends FieldProps {
  /** An ICAO code. */
  value?: string;
  onChange: (icao: string) => void;
  /** Offers a clear button. */
  onClear?: () => void;
  /** Also offers `ZZZZ`. */
  allowUnlisted?: boolean;
  icon?: IconName;
}

/** An airport field that opens the offline search. */
export default function AirportPicker({ value, onChange, allowUnlisted, ...field }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        icon="map-marker-alt"
        {...field}
        value={value && airportLabel(value)}
        placeholder={t('pickers.chooseAirport')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <AirportSheet
          title={field.label}
          value={value}
          allowUnlisted={allowUnlisted}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
