import {
  RANKED_FIGURE,
  type LeaderboardRow,
  type LeaderboardTab,
} from '@spotting/core/wire/leaderboard';
import { View } from 'react-native';
import AppText from '../../components/basics/AppText';
import IconButton from '../../components/controls/IconButton';
import Card from '../../components/layout/Card';
import { reportName } from '../../hooks/useLeaderboard';
import { t } from '../../i18n/t';
import { reportPublicText } from '../../store/reportPublicText';
import { showError } from '../../store/toastStore';
import { themedStyles } from '../../theme/themedStyles';
import { row, size, space } from '../../theme/tokens';
import { formatCount } from '../../utils/formatNumber';

const PODIUM = 3;

interface Props {
  standing: LeaderboardRow;
  tab: LeaderboardTab;
  isMine: boolean;
}

export default function RankRow({ standing, tab, isMine }: Props) {
  const styles = useStyles();
  const { rank, userId, displayName, isHidden } = standing;
  const name = isMine ? t('leaderboard.you', { name: displayName }) : displayName;
  const figure = t(`leaderboard.figure.${tab}`, { count: standing[RANKED_FIGURE[tab]] });
  const report = () => void reportPublicText(name, () => reportName(userId)).catch(showError);
  return (
    <Card style={[styles.card, isMine && styles.mine]}>
      <View
        accessible
        role="group"
        aria-label={t('leaderboard.row', { rank, name, figure })}
        style={styles.row}
      >
        <AppText
          variant="title"
          color={rank <= PODIUM ? 'accent' : 'muted'}
          center
          style={styles.rank}
        >
          {formatCount(rank)}
        </AppText>
        <View style={styles.words}>
          <AppText variant="strong" color={isHidden ? 'muted' : 'text'} style={styles.name}>
            {name}
          </AppText>
          <AppText variant="small" color="muted">
            {figure}
          </AppText>
        </View>
      </View>
      {isMine || isHidden ? (
        <View style={styles.noButton} />
      ) : (
        <IconButton
          icon="flag"
          outline
          color="muted"
          label={t('leaderboard.report', { name })}
          onPress={report}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { ...row, padding: 0 },
  row: { ...row, flex: 1, gap: space.md, padding: space.card, paddingRight: 0 },
  noButton: { width: size.touch },
  mine: { borderColor: palette.accent },
  rank: { minWidth: 32 },
  words: {
    ...row,
    flex: 1,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  name: { maxWidth: '100%' },
}));
