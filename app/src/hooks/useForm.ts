import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import type { ZodType } from 'zod';
import { ApiError } from '../api/apiError';
import { explainError } from '../api/explainError';
import { useOnReconnect } from './useOnReconnect';

/**
 * A small form of text fields that is sent to the server. `schema` is the server's own, and a
 * refusal that names a field is shown beside that field. What was typed is always kept, and a
 * field that was not touched follows `initial`.
 */
export function useForm<Name extends string, Checked>(
  initial: Record<Name, string>,
  schema: ZodType<Checked>,
  send: (checked: Checked) => Promise<unknown>,
) {
  type Errors = Partial<Record<Name | 'form', string>>;
  const names = Object.keys(initial) as Name[];
  const [typed, setTyped] = useState<Partial<Record<Name, string>>>({});
  const values = { ...initial, ...typed };
  const [errors, setErrors] = useState<Errors>({});
  const [busy, setBusy] = useState(false);
  const inputs = useRef(new Map<Name, TextInput | null>());
  const sending = useRef(false);
  useOnReconnect(() => setErrors((current) => ({ ...current, form: undefined })));

  function report(problems: { field: unknown; message: string }[]) {
    const found: Errors = {};
    for (const { field, message } of problems) {
      found[names.find((name) => name === field) ?? 'form'] ??= message;
    }
    setErrors(found);
    const first = names.find((name) => found[name]);
    if (first) inputs.current.get(first)?.focus();
  }

  async function submit() {
    if (sending.current) return;
    const { data, error } = schema.safeParse(values);
    if (error)
      return report(error.issues.map(({ path, message }) => ({ field: path[0], message })));
    sending.current = true;
    setErrors({});
    setBusy(true);
    try {
      await send(data);
    } catch (failure) {
      const field = failure instanceof ApiError && failure.details.field;
      report([{ field, message: explainError(failure) }]);
    } finally {
      sending.current = false;
      setBusy(false);
    }
  }

  /** The props of a `TextField`. Enter moves to the next field, and sends from the last. */
  function field(name: Name) {
    const following = names.slice(names.indexOf(name) + 1);
    return {
      ref: (input: TextInput | null) => void inputs.current.set(name, input),
      value: values[name],
      error: errors[name],
      enterKeyHint: following.length > 0 ? 'next' : 'go',
      submitBehavior: 'submit',
      onChangeText(text: string) {
        setTyped((current) => ({ ...current, [name]: text }));
        setErrors((current) => ({ ...current, [name]: undefined, form: undefined }));
      },
      onSubmitEditing() {
        const next = following.map((other) => inputs.current.get(other)).find(Boolean);
        if (next) next.focus();
        else void submit();
      },
    } as const;
  }

  return { values, field, busy, error: errors.form, submit, clearErrors: () => setErrors({}) };
}
