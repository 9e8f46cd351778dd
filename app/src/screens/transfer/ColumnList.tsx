import { foldText } from '@spotting/core/text/foldText';
import { IMPORT_FIELDS, type ImportField } from '@spotting/core/transfer/logbookColumns';
import { useState } from 'react';
import PickerSheet from '../../components/pickers/PickerSheet';
import SettingsGroup from '../../components/layout/SettingsGroup';
import SettingsRow from '../../components/layout/SettingsRow';
import { t } from '../../i18n/t';
import { correctReading, type Preview } from '../../store/importStore';

const MAX_HEADING_LENGTH = 60;

/** Which column each field is read from. A tap chooses another. */
export default function ColumnList({ preview: { reading, choices } }: { preview: Preview }) {
  const { headings, columns } = reading;
  const [field, setField] = useState<ImportField>('registration');
  const [isPicking, setIsPicking] = useState(false);

  const nameOf = (column: number | null) =>
    column === null
      ? t('import.columns.none')
      : headings[column]?.slice(0, MAX_HEADING_LENGTH) ||
        t('import.columns.unnamed', { number: column + 1 });
  const search = (query: string) =>
    [null, ...headings.keys()].filter((column) =>
      foldText(nameOf(column)).includes(foldText(query.trim())),
    );

  return (
    <>
      <SettingsGroup title={t('import.columns')}>
        {IMPORT_FIELDS.map((name) => (
          <SettingsRow
            key={name}
            icon={columns[name].length > 0 ? 'check' : 'minus'}
            label={t(`import.field.${name}`)}
            detail={columns[name].map(nameOf).join(', ') || nameOf(null)}
            onPress={() => {
              setField(name);
              setIsPicking(true);
            }}
          />
        ))}
      </SettingsGroup>
      <PickerSheet
        visible={isPicking}
        title={t('import.columns.pick', { field: t(`import.field.${field}`) })}
        searchLabel={t('import.columns.search')}
        search={search}
        describe={(column) => ({ key: String(column), title: nameOf(column) })}
        selectedKey={String(columns[field][0] ?? null)}
        onPick={(column) =>
          void correctReading({ columns: { ...choices.columns, [field]: column } })
        }
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
