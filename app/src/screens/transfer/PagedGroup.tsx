import { useState, type ReactNode } from 'react';
import SettingsGroup from '../../components/layout/SettingsGroup';
import SettingsRow from '../../components/layout/SettingsRow';
import { t } from '../../i18n/t';

const PAGE = 50;

interface Props<Item> {
  title: string;
  items: readonly Item[];
  /** How many show before "Show more". */
  first: number;
  children: (item: Item, at: number) => ReactNode;
}

/** A group of rows that may run to thousands, drawn a page at a time. Nothing when it has none. */
export default function PagedGroup<Item>({ title, items, first, children }: Props<Item>) {
  const [shown, setShown] = useState(first);
  if (items.length === 0) return null;
  return (
    <SettingsGroup title={title}>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <SettingsRow
          icon="ellipsis-h"
          label={t('import.more', { count: items.length - shown })}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </SettingsGroup>
  );
}
