import type { EntryKind } from '@spotting/core/entry/fields';
import { t } from '../../i18n/t';
import StatusTag from '../status/StatusTag';

const LOOKS = {
  spotted: { tone: 'success', icon: 'binoculars' },
  flown: { tone: 'info', icon: 'plane' },
} as const;

export default function KindTag({ kind }: { kind: EntryKind }) {
  return <StatusTag label={t(`entry.kind.${kind}`)} {...LOOKS[kind]} />;
}
