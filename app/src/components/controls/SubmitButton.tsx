import Notice from '../status/Notice';
import Button from './Button';

interface Props {
  label: string;
  /** From `useForm`. */
  form: { busy: boolean; error?: string; submit: () => unknown };
}

/** A form's main button, under the error that belongs to no field. */
export default function SubmitButton({ label, form }: Props) {
  return (
    <>
      {form.error ? <Notice tone="error" message={form.error} /> : null}
      <Button label={label} busy={form.busy} onPress={() => form.submit()} />
    </>
  );
}
