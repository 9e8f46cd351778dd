import type { EntryKind } from '@spotting/core/entry/fields';
import { t } from '../../i18n/t';
import StatusTag from '../status/StatusTag';
import { KIND_LOOKS } from './kindLooks';

export default function KindTag({ kind, small }: { kind: EntryKind; small?: boolean }) {
  const { tone, icon } = KIND_LOOKS[kind];
  const label = t(`entry.kind.${kind}`);
  return <StatusTag label={label} tone={tone} icon={small ? undefined : icon} small={small} />;
}
