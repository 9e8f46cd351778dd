import { changedFields } from '@spotting/core/entry/bulkChange';
import { catalog } from '@spotting/data/catalog';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/basics/AppText';
import Button from '../../../components/controls/Button';
import SegmentedControl from '../../../components/controls/SegmentedControl';
import TextField from '../../../components/fields/TextField';
import Sheet from '../../../components/overlays/Sheet';
import { t } from '../../../i18n/t';
import { space } from '../../../theme/tokens';
import { formatObserved } from '../../../utils/formatDate';
import { closeSheet } from '../OpenSheet';
import type { ChangeSheetProps } from './DateSheet';

const DIRECTIONS = (['earlier', 'later'] as const).map((value) => ({
  value,
  label: t(`bulk.shift.${value}`),
}));

const isWhole = (typed: string) => /^\d{0,3}$/.test(typed.trim());

export default function ShiftSheet({ entries, onApply }: ChangeSheetProps) {
  const [direction, setDirection] = useState<'earlier' | 'later'>('later');
  const [typed, setTyped] = useState({ hours: '', minutes: '' });
  const size = Object.values(typed).every(isWhole)
    ? Number(typed.hours) * 60 + Number(typed.minutes)
    : 0;
  const change = { of: 'times', minutes: direction === 'later' ? size : -size } as const;
  const timed = entries.filter(({ dateOnly }) => !dateOnly);
  const [example] = timed;

  return (
    <Sheet visible title={t('bulk.menu.times')} onClose={closeSheet}>
      <SegmentedControl
        label={t('bulk.shift.direction')}
        options={DIRECTIONS}
        value={direction}
        onChange={setDirection}
      />
      <View style={styles.fields}>
        {(['hours', 'minutes'] as const).map((unit) => (
          <TextField
            key={unit}
            containerStyle={styles.field}
            label={t(`bulk.shift.${unit}`)}
            inputMode="numeric"
            placeholder="0"
            value={typed[unit]}
            error={isWhole(typed[unit]) ? undefined : t('bulk.shift.notWhole')}
            onChangeText={(text) => setTyped({ ...typed, [unit]: text })}
          />
        ))}
      </View>
      {example && size > 0 && (
        <AppText aria-live="polite">
          {t('bulk.shift.example', {
            before: formatObserved(example),
            after: formatObserved({ ...example, ...changedFields(example, change, catalog) }),
          })}
        </AppText>
      )}
      {timed.length < entries.length && (
        <AppText variant="small" color="muted">
          {t('bulk.shift.untimed', { count: entries.length - timed.length })}
        </AppText>
      )}
      <Button
        label={t('bulk.title', { count: timed.length })}
        disabled={!example || size === 0}
        onPress={() => onApply(change)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: space.md },
  field: { flex: 1 },
});
