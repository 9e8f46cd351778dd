import type { Entry } from '@spotting/core/entry/entry';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRegistration } from '../../hooks/useRegistration';
import { t } from '../../i18n/t';
import { useIsPro } from '../../store/sessionStore';
import { themedStyles } from '../../theme/themedStyles';
import { centered, radius, row, space } from '../../theme/tokens';
import { formatObserved } from '../../utils/formatDate';
import { aircraftTypeLabel, airportShortLabel, operatorLabel } from '../../utils/referenceNames';
import AppText from '../basics/AppText';
import Icon from '../basics/Icon';
import KindTag from './KindTag';
import PhotoThumbnail from '../photos/PhotoThumbnail';
import RegistrationText from '../basics/RegistrationText';

const COVER_SIZE = 56;

export const aircraftLine = (entry: Entry): string =>
  [aircraftTypeLabel(entry.aircraftTypeCode), operatorLabel(entry)].filter(Boolean).join(' · ');

export function placeLine(entry: Entry): string {
  const { airportIcao, originIcao, destIcao } = entry;
  const place =
    originIcao && destIcao
      ? t('entry.route', { from: airportShortLabel(originIcao), to: airportShortLabel(destIcao) })
      : airportShortLabel(airportIcao);
  return `${place} · ${formatObserved(entry)}`;
}

/** An entry in three lines beside its cover. `children` end the last line. */
export default function EntrySummary({ entry, children }: { entry: Entry; children?: ReactNode }) {
  const styles = useStyles();
  const registration = useRegistration(entry);
  const coverId = useIsPro() ? entry.photoIds[0] : undefined;
  return (
    <View style={styles.summary}>
      {coverId ? (
        <PhotoThumbnail photoId={coverId} style={styles.cover} />
      ) : (
        <View style={[styles.cover, styles.noCover]}>
          <Icon name="plane" size={20} />
        </View>
      )}
      <View style={styles.lines}>
        <View style={styles.line}>
          <RegistrationText style={styles.shrinking}>{registration}</RegistrationText>
          <KindTag kind={entry.kind} />
        </View>
        <AppText variant="small" numberOfLines={2}>
          {aircraftLine(entry)}
        </AppText>
        <View style={styles.line}>
          <AppText variant="meta" color="muted" style={styles.shrinking}>
            {placeLine(entry)}
          </AppText>
          {children}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  summary: { ...row, gap: space.md },
  cover: { width: COVER_SIZE, height: COVER_SIZE },
  noCover: { ...centered, borderRadius: radius.field, backgroundColor: palette.tones.neutral.tint },
  lines: { flex: 1, gap: 2 },
  line: { ...row, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  shrinking: { flexShrink: 1 },
}));
