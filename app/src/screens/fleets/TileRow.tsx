import { catchState, type Sightings } from '@spotting/core/fleets/progress';
import type { FleetAircraft } from '@spotting/core/wire/fleets';
import { useWindowDimensions, View } from 'react-native';
import Icon from '../../components/basics/Icon';
import RegistrationText from '../../components/basics/RegistrationText';
import Touchable from '../../components/controls/Touchable';
import { t } from '../../i18n/t';
import { themedStyles } from '../../theme/themedStyles';
import { centered, radius, size, space, typography } from '../../theme/tokens';
import { CATCH_LOOKS } from './catchLooks';

const GAP = 6;
const CHARACTER_WIDTH = typography.small.fontSize * 0.66;

/** As many tiles as fit with the longest registration on one line, at the user's text size. */
export function useTileColumns(aircraft: FleetAircraft[]): number {
  const { width, fontScale } = useWindowDimensions();
  const longest = Math.max(6, ...aircraft.map((one) => one.registrationDisplay.length));
  const tileWidth = longest * CHARACTER_WIDTH * fontScale + space.gutter + GAP;
  return Math.max(
    1,
    Math.floor((Math.min(width, size.content) - 2 * space.gutter + GAP) / tileWidth),
  );
}

interface Props {
  aircraft: FleetAircraft[];
  columns: number;
  sightings: Sightings;
  onPress: (aircraft: FleetAircraft) => void;
}

export default function TileRow({ aircraft, columns, sightings, onPress }: Props) {
  const styles = useStyles();
  const vacant = columns - aircraft.length;
  return (
    <View style={styles.row}>
      {aircraft.map((one, column) => {
        const state = catchState(sightings, one.registrationKey);
        const { icon, tone } = CATCH_LOOKS[state];
        return (
          // Keyed by place, so that the list can reuse a row's views as it scrolls.
          <Touchable
            key={column}
            aria-label={t(`fleets.tile.${state}`, { registration: one.registrationDisplay })}
            onPress={() => onPress(one)}
            style={styles[state]}
          >
            <RegistrationText variant="small" color={`on:${tone}`} numberOfLines={1}>
              {one.registrationDisplay}
            </RegistrationText>
            <Icon name={icon} size={11} color={`on:${tone}`} />
          </Touchable>
        );
      })}
      {Array.from({ length: vacant }, (_, at) => (
        <View key={`vacant ${at}`} style={styles.vacant} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ fleet }) => {
  const cell = { flex: 1, borderWidth: 1, borderColor: 'transparent' };
  const tile = (backgroundColor: string, borderColor: string) => ({
    ...cell,
    ...centered,
    gap: 2,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    backgroundColor,
    borderColor,
  });
  return {
    row: { flexDirection: 'row', gap: GAP, paddingVertical: GAP / 2 },
    vacant: cell,
    spotted: tile(fleet.spotted.tint, fleet.spotted.ink),
    flown: tile(fleet.flown.tint, fleet.flown.ink),
    both: tile(fleet.both.tint, fleet.both.ink),
    unseen: tile(fleet.unseen.tint, fleet.unseen.tint),
  };
});
