import Icon from '../../../components/basics/Icon';

export default function SelectionTick({ selected }: { selected: boolean }) {
  return selected ? (
    <Icon name="check-circle" size={20} color="accent" />
  ) : (
    <Icon name="circle" size={20} outline />
  );
}
