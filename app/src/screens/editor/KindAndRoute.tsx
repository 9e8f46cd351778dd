import { ENTRY_KINDS } from '@spotting/core/entry/fields';
import SegmentedControl from '../../components/controls/SegmentedControl';
import { KIND_LOOKS } from '../../components/entries/kindLooks';
import AirportPicker from '../../components/pickers/AirportPicker';
import Notice from '../../components/status/Notice';
import { t } from '../../i18n/t';
import { offeredAirport } from '../../services/editor/offers';
import { airportShortLabel } from '../../utils/referenceNames';
import { useEditor, useEditorState } from './editorContext';

const KINDS = ENTRY_KINDS.map((value) => ({
  value,
  label: t(`entry.kind.${value}`),
  icon: KIND_LOOKS[value].icon,
}));

const ROUTE_ENDS = [
  { name: 'originIcao', label: 'editor.origin', icon: 'plane-departure' },
  { name: 'destIcao', label: 'editor.destination', icon: 'plane-arrival' },
] as const;

export default function KindAndRoute() {
  const { drafts } = useEditor();
  const { kind, ...route } = useEditorState(({ values: { kind, originIcao, destIcao } }) => ({
    kind,
    originIcao,
    destIcao,
  }));
  return (
    <>
      <SegmentedControl
        label={t('editor.kind')}
        options={KINDS}
        value={kind}
        onChange={(chosen) => drafts.choose({ kind: chosen })}
      />
      {kind === 'flown' &&
        ROUTE_ENDS.map(({ name, label, icon }) => (
          <AirportPicker
            key={name}
            allowUnlisted
            label={t(label)}
            icon={icon}
            value={route[name]}
            onChange={(icao) => drafts.choose({ [name]: icao })}
            onClear={() => drafts.choose({ [name]: '' })}
          />
        ))}
      <MovedOrigin />
    </>
  );
}

function MovedOrigin() {
  const { drafts } = useEditor();
  const { origin, airport } = useEditorState(({ draft, values }) => ({
    origin: offeredAirport(draft, values),
    airport: values.airportIcao,
  }));
  if (!origin || !airport) return null;
  return (
    <Notice
      message={t('editor.stillAt', { place: airportShortLabel(airport) })}
      action={{
        label: t('editor.moveTo', { place: airportShortLabel(origin) }),
        onPress: () => drafts.choose({ airportIcao: origin }),
      }}
    />
  );
}
