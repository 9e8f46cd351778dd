import type { EntryKind } from '@spotting/core/entry/fields';
import { t } from '../../i18n/t';
import StatusTag from '../status/StatusTag';

const LOOKS = {
  spotted: { tone: 'success', icon: 'binoculars' },
  flown: { tone: 'info', icon: 'plane' },
} as const;

export default function KindTag({ kind, small }: { kind: EntryKind; small?: boolean }) {
  const { tone, icon } = LOOKS[kind];
  const label = t(`entry.kind.${kind}`);
  return <StatusTag label={label} tone={tone} icon={small ? undefined : icon} small={small} />;
}
