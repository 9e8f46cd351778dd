import { isUnidentified } from '@spotting/core/entry/aircraft';
import type { Entry } from '@spotting/core/entry/entry';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { useRegistration } from '../../hooks/useRegistration';
import { useIsPro } from '../../store/sessionStore';
import { themedStyles } from '../../theme/themedStyles';
import { centered, radius, row, space } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Icon from '../basics/Icon';
import RegistrationText from '../basics/RegistrationText';
import PhotoThumbnail from '../photos/PhotoThumbnail';
import { aircraftLine, placeLine } from './entryLines';
import KindTag from './KindTag';

interface Props {
  entry: Entry;
  /** Ends the last line. */
  children?: ReactNode;
}

/** An entry in three lines beside its cover. */
export default function EntrySummary({ entry, children }: Props) {
  const styles = useStyles();
  const registration = useRegistration(entry);
  const isTextLarge = useIsTextLarge();
  const coverId = useIsPro() ? entry.photoIds[0] : undefined;
  return (
    <View style={styles.summary}>
      {coverId ? (
        <PhotoThumbnail photoId={coverId} style={styles.cover} />
      ) : (
        <View style={[styles.cover, styles.noCover]}>
          <Icon name="plane" size={18} />
        </View>
      )}
      <View style={styles.lines}>
        <View style={styles.line}>
          <RegistrationText
            variant="strong"
            color={isUnidentified(entry) ? 'muted' : 'text'}
            style={styles.registration}
          >
            {registration}
          </RegistrationText>
          <KindTag small kind={entry.kind} />
        </View>
        <AppText variant="small" numberOfLines={isTextLarge ? 3 : 2}>
          {aircraftLine(entry)}
        </AppText>
        <View style={styles.line}>
          <AppText variant="meta" color="muted" style={styles.place}>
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
  cover: { width: 72, height: 48, borderRadius: radius.tag },
  noCover: { ...centered, backgroundColor: palette.tones.neutral.tint },
  lines: { flex: 1 },
  line: { ...row, flexWrap: 'wrap', columnGap: 6 },
  registration: { fontSize: 16, flexGrow: 1, flexShrink: 1 },
  place: { flexGrow: 1, flexShrink: 1 },
}));
