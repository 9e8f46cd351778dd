import Icon from '../basics/Icon';

/** The look of a checkbox or a radio button, for a row that is the control itself. */
export default function Tick({ checked }: { checked: boolean }) {
  return checked ? (
    <Icon name="check-circle" size={20} color="accent" />
  ) : (
    <Icon name="circle" size={20} outline />
  );
}
