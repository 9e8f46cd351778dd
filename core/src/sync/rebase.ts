import type { Entry } from '../entry/entry';
import { ENTRY_FIELD_NAMES, type EntryFields, type FieldName } from '../entry/fields';
import { coverPickedIn } from './cover';
import type { Edit } from './edit';

/** Half of one of these from each of two versions would say what nobody entered. */
const TOGETHER: FieldName[][] = [
  ['airlineId', 'operatorName'],
  ['observedAt', 'dateOnly'],
];

export const withPartner = (name: FieldName): FieldName[] =>
  TOGETHER.find((names) => names.includes(name)) ?? [name];

/** `base`, with the named fields as `source` has them. */
export const withFieldsOf = <Base extends EntryFields>(
  base: Base,
  source: EntryFields,
  names: FieldName[],
): Base => ({ ...base, ...Object.fromEntries(names.map((name) => [name, source[name]])) });

const differences = (a: EntryFields, b: EntryFields) =>
  ENTRY_FIELD_NAMES.filter((name) => withPartner(name).some((one) => a[one] !== b[one]));

/**
 * What a user changed in a form that showed `opened`, as an edit of `current`, which a sync may have
 * put in its place. Where it overrides what arrived meanwhile, it does not count as having seen it.
 */
export function editFromForm(
  opened: Entry,
  form: { fields: EntryFields; photoIds: readonly string[] },
  current: Entry,
): Edit {
  const changed = differences(form.fields, opened);
  const fields = current.erased ? form.fields : withFieldsOf(current, form.fields, changed);
  const overwritten = differences(fields, current);
  const overrides =
    current.deletedAt || differences(current, opened).some((name) => overwritten.includes(name));
  const photoId = coverPickedIn(form.photoIds, opened);
  return {
    fields,
    deleted: false,
    replaces: overrides
      ? (current.revisions?.filter((revision) => opened.revisions?.includes(revision)) ?? [])
      : undefined,
    addPhotoIds: form.photoIds.filter((id) => !opened.photoIds.includes(id)),
    removePhotoIds: opened.photoIds.filter((id) => !form.photoIds.includes(id)),
    cover: photoId ? { photoId, replaces: opened.coverChoices ?? [] } : undefined,
  };
}
