import { catchState, type Sightings } from '@spotting/core/fleets/progress';
import type { FleetAircraft } from '@spotting/core/wire/fleets';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Icon from '../../components/basics/Icon';
import RegistrationText from '../../components/basics/RegistrationText';
import Touchable from '../../components/controls/Touchable';
import { t } from '../../i18n/t';
import { usePalette } from '../../theme/themedStyles';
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
  const palette = usePalette();
  const cell = { width: `${100 / columns}%` } as const;
  return (
    <View style={styles.row}>
      {aircraft.map((one, column) => {
        const state = catchState(sightings, one.registrationKey);
        const { icon, tone } = CATCH_LOOKS[state];
        const { ink, tint } = palette.fleet[state];
        const colors = { backgroundColor: tint, borderColor: state === 'unseen' ? tint : ink };
        return (
          // Keyed by place, so that the list can reuse a row's views as it scrolls.
          <View key={column} style={cell}>
            <Touchable
              aria-label={t(`fleets.tile.${state}`, { registration: one.registrationDisplay })}
              onPress={() => onPress(one)}
              style={[styles.tile, colors]}
            >
              <RegistrationText variant="small" color={`on:${tone}`} numberOfLines={1}>
                {one.registrationDisplay}
              </RegistrationText>
              <Icon name={icon} size={11} color={`on:${tone}`} />
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -GAP / 2 },
  tile: {
    ...centered,
    gap: 2,
    margin: GAP / 2,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.field,
  },
});
