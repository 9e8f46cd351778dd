import { useEffect } from 'react';
import Screen from '../../components/layout/Screen';
import StateCard from '../../components/status/StateCard';
import TaskProgress from '../../components/status/TaskProgress';
import { useAddPhotos } from '../../hooks/useAddPhotos';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../navigation/routes';
import { closeReview, READING_TASK } from '../../store/photos/reviewFlow';
import { useReview } from '../../store/photos/reviewStore';
import { useIsTaskRunning } from '../../store/taskStore';
import { describeUnreadable } from '../../utils/listNames';
import ReviewList from './ReviewList';

export default function PhotoReviewScreen({ route }: ScreenProps<'PhotoReview'>) {
  const { day } = route.params;
  const review = useReview((state) => state.review);
  const isReading = useIsTaskRunning(READING_TASK);
  const addPhotos = useAddPhotos();
  useEffect(() => closeReview, []);

  const title = t(day ? 'photos.add' : 'photos.logFrom');
  if (review?.photos.length) {
    return (
      <Screen title={title} scroll={false}>
        <ReviewList review={review} showsEveryEntry={day !== undefined} />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      <TaskProgress />
      {!isReading && (
        <StateCard
          icon="images"
          title={t('photos.none')}
          message={describeUnreadable(review?.skipped ?? [])}
          action={{ label: t('photos.choose'), onPress: () => addPhotos(day) }}
        />
      )}
    </Screen>
  );
}
