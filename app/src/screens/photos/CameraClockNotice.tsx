import type { CameraClock } from '@spotting/core/photos/matchPhotos';
import { secondsOnClock } from '@spotting/core/photos/shots';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import Button from '../../components/controls/Button';
import FilterChip from '../../components/controls/FilterChip';
import ClockField from '../../components/fields/ClockField';
import Sheet from '../../components/overlays/Sheet';
import Notice from '../../components/status/Notice';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { t } from '../../i18n/t';
import { shifted, type Review } from '../../services/photos/review';
import { setClock } from '../../store/photos/reviewStore';
import { row, space } from '../../theme/tokens';
import { formatObserved, formatTime } from '../../utils/formatDate';
import { describeClock, describeShift } from './describeClock';
import PickedPhoto from './PickedPhoto';

interface Props {
  review: Review;
  clock: CameraClock;
}

/** How far out a camera's clock is taken to be, and the way to put that right. */
export default function CameraClockNotice(props: Props) {
  const [isOpen, setOpen] = useState(false);
  const { clock } = props;
  return (
    <>
      <Notice
        icon="clock"
        tone={clock.isSure ? 'neutral' : 'accent'}
        message={describeClock(clock)}
        action={{ label: t('photos.changeClock'), onPress: () => setOpen(true) }}
      />
      {isOpen && <ClockSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

const STEPS = [
  ['photos.hourEarlier', -60],
  ['photos.hourLater', 60],
] as const;

function ClockSheet({ review, clock, onClose }: Props & { onClose: () => void }) {
  const [shift, setShift] = useState(clock.shiftMinutes);
  const field = useIsTextLarge() ? styles.wide : styles.fill;
  const photo = review.photos[clock.firstShot];
  if (!photo?.takenAt) return null;

  const { takenAt } = photo;
  const real = shifted(takenAt, shift);
  const [date, time] = [real.slice(0, 10), formatTime(real)];
  const setReal = (day = date, minute = time) => {
    const seconds =
      secondsOnClock(`${day}T${minute}${takenAt.slice(16)}`) - secondsOnClock(takenAt);
    if (!Number.isNaN(seconds)) setShift(seconds / 60);
  };
  const apply = () => {
    onClose();
    setClock(clock.id, shift);
  };
  return (
    <Sheet visible title={t('photos.clockTitle')} onClose={onClose}>
      <View style={styles.row}>
        <PickedPhoto photo={photo} />
        <AppText variant="small" style={styles.fill}>
          {t('photos.clockQuestion', {
            name: photo.name,
            time: formatObserved({ observedAt: takenAt }),
          })}
        </AppText>
      </View>
      <View style={styles.row}>
        <ClockField
          mode="date"
          label={t('editor.date')}
          value={date}
          fallback={date}
          onChange={(picked) => setReal(picked)}
          containerStyle={field}
        />
        <ClockField
          mode="time"
          label={t('editor.time')}
          value={time}
          fallback={time}
          onChange={(picked) => setReal(date, picked)}
          containerStyle={field}
        />
      </View>
      <View style={styles.row}>
        {STEPS.map(([label, minutes]) => (
          <FilterChip key={label} label={t(label)} onPress={() => setShift(shift + minutes)} />
        ))}
        <FilterChip label={t('photos.noShift')} onPress={() => setShift(0)} />
      </View>
      <AppText variant="small" color="muted" aria-live="polite">
        {describeShift(clock.camera, shift)}
      </AppText>
      <Button label={t('photos.matchAgain')} onPress={apply} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { ...row, flexWrap: 'wrap', columnGap: space.sm, rowGap: space.xs },
  wide: { width: '100%' },
  fill: { flex: 1, minWidth: 136 },
});
