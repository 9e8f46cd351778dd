import {
  RANKED_FIGURE,
  type LeaderboardRow,
  type LeaderboardTab,
} from '@spotting/core/wire/leaderboard';
import { View } from 'react-native';
import AppText from '../../components/basics/AppText';
import Card from '../../components/layout/Card';
import { t } from '../../i18n/t';
import { themedStyles } from '../../theme/themedStyles';
import { row, space } from '../../theme/tokens';
import { formatCount } from '../../utils/formatNumber';

const PODIUM = 3;

interface Props {
  standing: LeaderboardRow;
  tab: LeaderboardTab;
  isMine: boolean;
}

export default function RankRow({ standing, tab, isMine }: Props) {
  const styles = useStyles();
  const { rank, displayName } = standing;
  const name = isMine ? t('leaderboard.you', { name: displayName }) : displayName;
  const figure = t(`leaderboard.figure.${tab}`, { count: standing[RANKED_FIGURE[tab]] });
  return (
    <Card
      accessible
      role="group"
      aria-label={t('leaderboard.row', { rank, name, figure })}
      style={[styles.row, isMine && styles.mine]}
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
        <AppText variant="strong" style={styles.name}>
          {name}
        </AppText>
        <AppText variant="small" color="muted">
          {figure}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { ...row, gap: space.md },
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
