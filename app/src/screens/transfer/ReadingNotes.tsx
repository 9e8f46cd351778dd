import AppText from '../../components/basics/AppText';
import { t } from '../../i18n/t';
import type { Preview } from '../../store/import/importStore';
import { columnName, rowNames } from './rowNames';

/** What the reader did that the counts do not show. */
export default function ReadingNotes({ preview: { file, reading, match } }: { preview: Preview }) {
  const { layout, titles } = reading;
  const filled = match.newRows.filter((row) => row.isFilled).length;
  const guessed = match.newRows.filter((row) => row.guesses.length > 0).length;
  const leftOut = layout?.otherColumns.flatMap(({ column, use }) =>
    use === 'notes' ? [] : columnName(column, layout),
  );
  const titleRows = titles.map(({ row }) => row);
  const notes = [
    file.archive?.photoCount && t('import.photos', { count: file.archive.photoCount }),
    filled && t('import.filled', { count: filled }),
    guessed && t('import.guessed', { count: guessed }),
    leftOut?.length && t('import.leftOut', { count: leftOut.length, names: leftOut.join(', ') }),
    titles.length &&
      t('import.titles', { count: titles.length, rows: rowNames(titleRows, reading) }),
  ];
  return notes.map(
    (note, at) =>
      typeof note === 'string' && (
        <AppText key={at} variant="small" color="muted">
          {note}
        </AppText>
      ),
  );
}
