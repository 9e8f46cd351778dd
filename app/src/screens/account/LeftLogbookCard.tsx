import { useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { accountsApi } from '../../api/accounts';
import { explainError } from '../../api/explainError';
import AppText from '../../components/basics/AppText';
import Button from '../../components/controls/Button';
import Card from '../../components/layout/Card';
import Notice from '../../components/status/Notice';
import { useBusyAction } from '../../hooks/useBusyAction';
import { t } from '../../i18n/t';
import { readLeftLogbook, type LeftLogbook } from '../../services/session/leftLogbooks';
import { confirmErasing, describeContents } from '../../store/account/goneAccount';
import { releaseLeftLogbook } from '../../store/activeLogbook';
import { confirm } from '../../store/dialogStore';
import { api, useSession } from '../../store/sessionStore';
import { showToast } from '../../store/toastStore';
import { space } from '../../theme/tokens';

interface Props {
  userId: string;
  onReleased: () => Promise<unknown>;
}

function confirmMoving(things: string): Promise<boolean> {
  const name = useSession.getState().user?.displayName;
  return confirm({
    title: t('left.moveTitle', { things }),
    message: name ? t('left.moveToAccount', { name }) : t('left.moveToPhone'),
    confirmLabel: t('left.move'),
  });
}

function erasingWarning({ notBackedUp }: LeftLogbook, isGone: boolean): string {
  if (isGone) return t('account.eraseNoBackup');
  const unsent = notBackedUp > 0 ? `${t('left.eraseUnsent', { count: notBackedUp })} ` : '';
  return unsent + t('left.eraseBackedUp');
}

function ReadCard({ left, onReleased }: { left: LeftLogbook } & Pick<Props, 'onReleased'>) {
  const { userId } = left;
  const { data, error, refetch } = useQuery({
    queryKey: ['accountStanding', userId],
    queryFn: () => accountsApi(api).standing(userId),
  });
  // While the account exists, only its password opens its logbook.
  const isGone = data?.exists === false;
  const things = describeContents(left) || t('left.empty');

  async function release(keepEntries: boolean, isAgreed: boolean) {
    if (!isAgreed) return;
    await releaseLeftLogbook(userId, { keepEntries });
    showToast({ message: t(keepEntries ? 'left.moved' : 'left.erased') });
    await onReleased();
  }
  const moving = useBusyAction(async () => release(true, await confirmMoving(things)));
  const erasing = useBusyAction(async () =>
    release(false, await confirmErasing(things, erasingWarning(left, isGone))),
  );

  return (
    <Card style={styles.card}>
      <AppText variant="title">{left.displayName ?? t('left.unnamed')}</AppText>
      <AppText color="muted">
        {t('left.holds', { things })} {data && t(isGone ? 'left.gone' : 'left.exists')}
      </AppText>
      {error && (
        <Notice
          tone="accent"
          message={t('left.unchecked', { reason: explainError(error) })}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      )}
      {isGone && <Button icon="book" label={t('left.move')} {...moving} />}
      <Button variant="danger" icon="trash-alt" label={t('account.erase')} {...erasing} />
    </Card>
  );
}

export default function LeftLogbookCard({ userId, onReleased }: Props) {
  const { data: left, error } = useQuery({
    queryKey: ['leftLogbook', userId],
    queryFn: () => readLeftLogbook(userId),
    // A count from an earlier visit must never be the one that erasing asks about.
    gcTime: 0,
  });
  if (error) return <Notice tone="error" message={explainError(error)} />;
  return left ? <ReadCard left={left} onReleased={onReleased} /> : null;
}

const styles = StyleSheet.create({ card: { gap: space.md } });
