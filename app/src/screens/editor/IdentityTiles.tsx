import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import AircraftTypeSheet from '../../components/pickers/AircraftTypeSheet';
import AirlineSheet from '../../components/pickers/AirlineSheet';
import AirportSheet from '../../components/pickers/AirportSheet';
import AppText from '../../components/basics/AppText';
import { useFieldStyles } from '../../components/fields/Field';
import Icon from '../../components/basics/Icon';
import Touchable from '../../components/controls/Touchable';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { t } from '../../i18n/t';
import { themedStyles } from '../../theme/themedStyles';
import { row, space } from '../../theme/tokens';
import { aircraftTypeLabel, airportLabel, operatorLabel } from '../../utils/referenceNames';
import { useEditor, useEditorState } from './editorContext';

/** A word joiner keeps “787-8” on one line. */
const UNBROKEN_HYPHEN = '-\u2060';

type Picker = 'airline' | 'type' | 'airport';

/** Airline, type and airport side by side: what one tap will save. */
export default function IdentityTiles({ onPicked }: { onPicked?: () => void }) {
  const styles = useStyles();
  const { drafts } = useEditor();
  const { typeProblem, airportProblem, type, airport, ...operator } = useEditorState(
    ({ values, problems }) => ({
      airlineId: values.airlineId,
      operatorName: values.operatorName,
      type: values.aircraftTypeCode,
      airport: values.airportIcao,
      // The registration, once it is right, may well fill the type.
      typeProblem: !problems.registrationRaw && problems.aircraftTypeCode !== undefined,
      airportProblem: problems.airportIcao !== undefined,
    }),
  );
  const stacked = useIsTextLarge();
  const [open, setOpen] = useState<Picker>();
  const close = () => setOpen(undefined);

  const wasOpen = useRef(false);
  useEffect(() => {
    if (wasOpen.current && !open && !drafts.state.getState().values.registrationRaw) onPicked?.();
    wasOpen.current = open !== undefined;
  }, [open, drafts, onPicked]);

  const tile = (picker: Picker, value: string | undefined, invalid = false) => (
    <Tile
      label={t(`editor.${picker}`)}
      value={value}
      placeholder={t(picker === 'airline' ? 'editor.none' : 'editor.choose')}
      invalid={invalid}
      stacked={stacked}
      onPress={() => setOpen(picker)}
    />
  );
  const errors = [
    typeProblem && t('editor.chooseType'),
    airportProblem && t('editor.chooseAirport'),
  ].filter(Boolean);

  return (
    <View style={styles.section}>
      <View style={[styles.tiles, !stacked && styles.sideBySide]}>
        {tile('airline', operatorLabel(operator))}
        {tile('type', type && aircraftTypeLabel(type), typeProblem)}
        {tile('airport', airport && airportLabel(airport), airportProblem)}
      </View>
      {errors.length > 0 && (
        <AppText role="alert" aria-live="polite" variant="small" color="error">
          {errors.join('\n')}
        </AppText>
      )}
      {open === 'airline' && (
        <AirlineSheet
          value={operator}
          onPick={({ airlineId = '', operatorName = '' }) =>
            drafts.choose({ airlineId, operatorName })
          }
          onClose={close}
        />
      )}
      {open === 'type' && (
        <AircraftTypeSheet
          value={type}
          onPick={(aircraftTypeCode) => drafts.choose({ aircraftTypeCode })}
          onClose={close}
        />
      )}
      {open === 'airport' && (
        <AirportSheet
          allowUnlisted
          value={airport}
          onPick={(airportIcao) => drafts.choose({ airportIcao })}
          onClose={close}
        />
      )}
    </View>
  );
}

interface TileProps {
  label: string;
  value?: string;
  placeholder: string;
  invalid: boolean;
  stacked: boolean;
  onPress: () => void;
}

function Tile({ label, value, placeholder, invalid, stacked, onPress }: TileProps) {
  const styles = useStyles();
  const look = useFieldStyles();
  const shown = value || placeholder;
  return (
    <Touchable
      aria-label={`${label}: ${shown}`}
      onPress={onPress}
      style={[look.box, styles.tile, !stacked && styles.third, invalid && look.invalid]}
    >
      <View style={styles.heading}>
        <AppText variant="meta" color="muted">
          {label}
        </AppText>
        <Icon name="chevron-down" size={10} />
      </View>
      <AppText variant="label" color={value ? 'text' : 'muted'} numberOfLines={2}>
        {shown.replaceAll('-', UNBROKEN_HYPHEN)}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(() => ({
  section: { gap: 6 },
  tiles: { gap: 6 },
  sideBySide: { flexDirection: 'row' },
  tile: {
    flexDirection: 'column',
    alignItems: 'stretch',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  // Room for two lines, whatever is in them.
  third: { flex: 1, minHeight: 62 },
  heading: { ...row, justifyContent: 'space-between' },
}));
