import type { SpottingLocation } from '@spotting/core/wire/locations';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import Card from '../../components/layout/Card';
import StatusTag from '../../components/status/StatusTag';
import { t } from '../../i18n/t';
import { row, space } from '../../theme/tokens';
import CommunityRating from './CommunityRating';

interface Props {
  location: SpottingLocation;
  onPress: () => void;
}

export default function LocationCard({ location, onPress }: Props) {
  const { name, avgRating, ratingCount, myRating } = location;
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.facts}>
        <AppText variant="strong">{name}</AppText>
        <CommunityRating avgRating={avgRating} ratingCount={ratingCount} />
      </View>
      {myRating && (
        <StatusTag tone="accent" label={t('locations.yours', { stars: myRating.stars })} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...row, gap: space.sm },
  facts: { flex: 1, gap: space.xs },
});
