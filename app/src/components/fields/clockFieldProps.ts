import type { FieldProps } from './Field';

/** A date (YYYY-MM-DD) or a time (HH:mm) as a calendar or clock shows it, in no time zone. */
export interface ClockFieldProps extends FieldProps {
  mode: 'date' | 'time';
  value?: string;
  /** Stands for no value, on a date that may be left empty. */
  emptyLabel?: string;
  /** Where the picker starts while there is no value. */
  fallback: string;
  /** Undefined when the field is cleared. */
  onChange: (value: string | undefined) => void;
}
