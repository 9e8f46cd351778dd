import { isUnidentified } from '@spotting/core/entry/aircraft';
import type { Entry } from '@spotting/core/entry/entry';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { useRegistration } from '../../hooks/useRegistration';
import { useIsPro } from '../../store/sessionStore';
import { themedStyles } from '../../theme/themedStyles';
import { centered, radius, row } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Icon from '../basics/Icon';
import RegistrationText from '../basics/RegistrationText';
import PhotoThumbnail from '../photos/PhotoThumbnail';
import { aircraftLine, placeLine } from './entryLines';
import KindTag from './KindTag';

const NARROW_SCREEN = 360;

interface Props {
  entry: Entry;
  overCover?: ReactNode;
  /** Ends the last line. */
  children?: ReactNode;
}

/** An entry in three lines beside its cover. */
export default function EntrySummary({ entry, overCover, children }: Props) {
  const styles = useStyles();
  const registration = useRegistration(entry);
  const isTextLarge = useIsTextLarge();
  const coverId = useIsPro() ? entry.photoIds[0] : undefined;
  const cover = useWindowDimensions().width < NARROW_SCREEN ? styles.smallCover : styles.cover;
  return (
    <View style={styles.summary}>
      <View style={[styles.frame, cover]}>
        {coverId ? (
          <PhotoThumbnail photoId={coverId} style={cover} />
        ) : (
          <Icon name="plane" size={18} />
        )}
        {overCover && <View style={styles.overCover}>{overCover}</View>}
      </View>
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
          <View style={styles.marks}>{children}</View>
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  summary: { ...row, gap: 10 },
  cover: { width: 72, height: 48, borderRadius: radius.tag },
  smallCover: { width: 48, height: 32, borderRadius: radius.tag },
  frame: { ...centered, backgroundColor: palette.tones.neutral.tint },
  overCover: {
    position: 'absolute',
    padding: 2,
    borderRadius: radius.round,
    backgroundColor: palette.surface,
  },
  lines: { flex: 1, gap: 1 },
  line: { ...row, flexWrap: 'wrap', columnGap: 6 },
  registration: { fontSize: 16, flexGrow: 1, flexShrink: 1 },
  place: { flexShrink: 1, paddingVertical: 1 },
  marks: { ...row, gap: 6, marginLeft: 'auto' },
}));
