import { catalog } from '@spotting/data/catalog';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import Button from '../../components/controls/Button';
import ClockField from '../../components/fields/ClockField';
import Notice from '../../components/status/Notice';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { useTickingNow } from '../../hooks/useTickingNow';
import { t } from '../../i18n/t';
import { whenOf, type When } from '../../services/editor/draft';
import { clockAt, heldSince, withDate } from '../../services/editor/draftTime';
import { offeredDay } from '../../services/editor/offers';
import { row, space } from '../../theme/tokens';
import { airportShortLabel } from '../../utils/referenceNames';
import { useEditor, useEditorState } from './editorContext';

function explain(when: When, airport = ''): string {
  const place = catalog.airport(airport) && airportShortLabel(airport);
  if (when === 'now') return place ? t('editor.nowAt', { place }) : t('editor.nowHere');
  if (!when.time) return t('editor.noTime');
  return place ? t('editor.localTimeAt', { place }) : t('editor.localTime');
}

export default function WhenFields() {
  const { drafts } = useEditor();
  const now = useTickingNow();
  const when = useEditorState(({ draft }) => whenOf(draft));
  const { airport, problem, canReset, held, yesterday } = useEditorState(
    ({ values, problems, draft }) => ({
      airport: values.airportIcao,
      problem: problems.observedAt,
      // A date that was carried over has a notice of its own, with the same button.
      canReset: !draft.original && Boolean(draft.chosen.when || !draft.carried.date),
      held: heldSince(draft, now),
      yesterday: offeredDay(draft, values, now),
    }),
  );
  const clock = clockAt(held ?? now, airport);
  const { date, time } = when === 'now' ? clock : when;
  const fieldStyle = useIsTextLarge() ? styles.wholeRow : styles.field;
  const set = (chosen: When) => drafts.choose({ when: chosen });

  return (
    <View>
      <View style={styles.fields}>
        <ClockField
          mode="date"
          label={t('editor.date')}
          value={date}
          fallback={clock.date}
          error={problem && (date ? problem : t('editor.enterDate'))}
          onChange={(picked = '') => set(withDate(when, picked, clock.date))}
          containerStyle={fieldStyle}
        />
        <ClockField
          mode="time"
          label={t('editor.time')}
          value={time}
          fallback={clock.time}
          onChange={(picked) => set({ date, time: picked })}
          containerStyle={fieldStyle}
        />
      </View>
      <View style={styles.explanation}>
        <AppText variant="meta" color="muted" style={styles.text}>
          {explain(held ? clock : when, airport)}
        </AppText>
        {when !== 'now' && canReset && (
          <Button variant="plain" label={t('editor.useNow')} onPress={() => drafts.setToNow()} />
        )}
      </View>
      {yesterday && (
        <Notice
          icon="clock"
          message={t('editor.stillToCome', { time: time ?? '' })}
          action={{
            label: t('editor.useYesterday'),
            onPress: () => set({ date: yesterday, time }),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  field: { flexGrow: 1, flexBasis: 136 },
  wholeRow: { width: '100%' },
  explanation: { ...row, marginTop: 6 },
  text: { flex: 1 },
});
