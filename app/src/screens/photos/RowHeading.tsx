import type { Entry } from '@spotting/core/entry/entry';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import RegistrationText from '../../components/basics/RegistrationText';
import { aircraftLine } from '../../components/entries/entryLines';
import { useRegistration } from '../../hooks/useRegistration';
import { row, space } from '../../theme/tokens';
import { formatTime } from '../../utils/formatDate';
import { joinParts } from '../../utils/joinText';

export const timeAndAircraft = (entry: Entry): string =>
  joinParts(!entry.dateOnly && formatTime(entry.observedAt), aircraftLine(entry));

/** An entry in two lines, with `children` at its right. */
export default function RowHeading({ entry, children }: { entry: Entry; children?: ReactNode }) {
  return (
    <View style={HEADING.row}>
      <View style={HEADING.lines}>
        <RegistrationText variant="strong">{useRegistration(entry)}</RegistrationText>
        <AppText variant="meta" color="muted" numberOfLines={1}>
          {timeAndAircraft(entry)}
        </AppText>
      </View>
      {children}
    </View>
  );
}

export const HEADING = StyleSheet.create({ row: { ...row, gap: space.sm }, lines: { flex: 1 } });
