import { foldText } from '@spotting/core/text/foldText';
import type { ImportChoices } from '@spotting/core/transfer/source';
import { IMPORT_FIELDS, type ImportField, type Layout } from '@spotting/core/transfer/table/layout';
import { useState } from 'react';
import SettingsRow from '../../components/layout/SettingsRow';
import PickerSheet from '../../components/pickers/PickerSheet';
import { t } from '../../i18n/t';
import { correctReading } from '../../store/import/importStore';
import PagedGroup from './PagedGroup';
import { columnName } from './rowNames';

const ALWAYS_SHOWN: ImportField[] = ['registration', 'date', 'airport'];
const FIRST_OTHERS = 12;
const ICONS = { notes: 'sticky-note', leftOut: 'minus', never: 'lock' } as const;

/** Which column each field is read from, and what becomes of the others. A tap changes either. */
export default function ColumnList({
  layout,
  choices,
}: {
  layout: Layout;
  choices: ImportChoices;
}) {
  const { headings, columns, otherColumns } = layout;
  const [field, setField] = useState<ImportField>('registration');
  const [isPicking, setIsPicking] = useState(false);

  const isShown = (name: ImportField) =>
    columns[name].length > 0 || ALWAYS_SHOWN.includes(name) || choices.columns?.[name] === null;
  const shown = IMPORT_FIELDS.filter(isShown);
  const nameOf = (column: number | null) =>
    column === null ? t('import.columns.none') : columnName(column, layout);
  const isPrivate = (column: number) =>
    otherColumns.some((other) => other.column === column && other.use === 'never');
  const search = (query: string) =>
    [null, ...[...headings.keys()].filter((column) => !isPrivate(column))].filter((column) =>
      foldText(nameOf(column)).includes(foldText(query.trim())),
    );

  return (
    <>
      <PagedGroup
        title={t('import.columns')}
        items={[...shown, ...IMPORT_FIELDS.filter((name) => !isShown(name))]}
        first={shown.length}
      >
        {(name) => (
          <SettingsRow
            key={name}
            icon={
              layout.guessed.includes(name)
                ? 'question-circle'
                : columns[name].length > 0
                  ? 'check'
                  : 'minus'
            }
            label={t(`import.field.${name}`)}
            detail={columns[name].map(nameOf).join(', ') || nameOf(null)}
            onPress={() => {
              setField(name);
              setIsPicking(true);
            }}
          />
        )}
      </PagedGroup>
      <PagedGroup title={t('import.otherColumns')} items={otherColumns} first={FIRST_OTHERS}>
        {({ column, use }) => (
          <SettingsRow
            key={column}
            icon={ICONS[use]}
            label={nameOf(column)}
            detail={t(`import.otherColumns.${use}`)}
            onPress={
              use === 'never'
                ? undefined
                : () =>
                    void correctReading({ kept: { ...choices.kept, [column]: use !== 'notes' } })
            }
          />
        )}
      </PagedGroup>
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
