import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/controls/Button';
import Notice from '../../components/status/Notice';
import TaskProgress from '../../components/status/TaskProgress';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { t } from '../../i18n/t';
import { hasUserWork } from '../../services/photos/keptReview';
import type { Review, ReviewRow } from '../../services/photos/review';
import { confirmReview } from '../../store/photos/reviewFlow';
import { useReview } from '../../store/photos/reviewStore';
import { themedStyles } from '../../theme/themedStyles';
import { space } from '../../theme/tokens';
import { countIn } from './rowFilters';

interface Props {
  review: Review;
  rows: readonly ReviewRow[];
  onLog: (photos: readonly number[]) => void;
}

/** The review's one main action, and its progress. */
export default function AttachBar({ review, rows, onLog }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const problem = useReview((state) => state.problem);
  const [isDone, setDone] = useState(false);
  const attaching = useBusyAction(async () => setDone(await confirmReview(rows)));

  const count = countIn(rows, ({ chosen }) => chosen.length);
  const hasWork = count > 0 || review.newEntries.length > 0;
  const isCorrected = hasWork && hasUserWork(review);
  useDiscardGuard(
    isCorrected && !isDone && !attaching.busy,
    t('photos.leaveTitle'),
    t('photos.leave'),
  );
  // After the guard, so that it has been lifted by now.
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  const unmatched = rows.find(({ entry }) => !entry);
  function mainAction() {
    if (hasWork)
      return { icon: 'paperclip', label: t('photos.attach', { count }), ...attaching } as const;
    if (!unmatched) return { label: t('common.close'), onPress: () => navigation.goBack() };
    return {
      icon: 'plus',
      label: t('photos.logThem'),
      onPress: () => onLog(unmatched.photos),
    } as const;
  }
  return (
    <View style={styles.bar}>
      {problem && <Notice tone="error" message={problem} />}
      <TaskProgress />
      {!attaching.busy && <Button {...mainAction()} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
}));
