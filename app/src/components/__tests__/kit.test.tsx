import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Platform, TextInput } from 'react-native';
import { renderScreen, renderWithProviders } from '../../../test/render';
import { confirm } from '../../store/dialogStore';
import AppText from '../basics/AppText';
import Button from '../controls/Button';
import CrashBoundary from '../shell/CrashBoundary';
import PickerSheet from '../pickers/PickerSheet';
import ProLocked from '../status/ProLocked';
import Screen from '../layout/Screen';

const FIELDS = ['Duxford', 'Fairford', 'Farnborough'];

function FieldPicker({ onPick }) {
  const [open, setOpen] = useState(true);
  return (
    <PickerSheet
      visible={open}
      title="Airfield"
      searchLabel="Search airfields"
      search={(query) => FIELDS.filter((name) => name.startsWith(query))}
      describe={(name) => ({ key: name, title: name })}
      onPick={onPick}
      onClose={() => setOpen(false)}
    />
  );
}

it('ignores presses on a busy button', () => {
  const onPress = jest.fn();
  renderWithProviders(<Button busy label="Save" onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));
  expect(onPress).not.toHaveBeenCalled();
});

it('picks the best match on Enter, and nothing when there is none', () => {
  const onPick = jest.fn();
  renderWithProviders(<FieldPicker onPick={onPick} />);
  const search = screen.getByLabelText('Search airfields');
  fireEvent(search, 'submitEditing');
  fireEvent.changeText(search, 'Zz');
  fireEvent(search, 'submitEditing');
  expect(screen.getByText(/Nothing matches “Zz”/)).toBeOnTheScreen();

  fireEvent.changeText(search, 'Fa');
  fireEvent(search, 'submitEditing');
  expect(onPick.mock.calls).toEqual([['Fairford', 'Fa']]);
  expect(screen.queryByText('Airfield')).toBeNull();
});

it('asks from inside an open sheet, and stacks no second modal on iOS', () => {
  renderWithProviders(<FieldPicker onPick={jest.fn()} />);
  const sheet = screen.UNSAFE_getByType(Modal);
  act(() => void confirm({ title: 'Sure?', confirmLabel: 'Yes' }));
  expect(screen.getAllByText('Sure?')).toHaveLength(1);
  expect(within(sheet).getByText('Sure?')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
});

it('focuses the search of a sheet, on Android only once its window can take a keyboard', () => {
  jest.useFakeTimers();
  renderWithProviders(<FieldPicker onPick={jest.fn()} />);
  const { props, instance } = screen.UNSAFE_getByType(TextInput);
  expect(props.autoFocus).toBe(Platform.OS === 'ios');
  expect(instance.focus).not.toHaveBeenCalled();
  act(() => jest.advanceTimersByTime(1000));
  expect(instance.focus).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  jest.useRealTimers();
});

it('leads from a locked screen to the Paywall, and back from its header', () => {
  const Locked = () => (
    <Screen title="Badges">
      <ProLocked title="Badges are Pro" message="Earn them." />
    </Screen>
  );
  const { currentRoute, navigation } = renderScreen('Badges', Locked);
  fireEvent.press(screen.getByRole('button', { name: 'See Pro plans' }));
  expect(currentRoute()?.name).toBe('Paywall');
  act(() => navigation.goBack());
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(currentRoute()?.name).toBe('Tabs');
});

it('offers Retry after a crash', () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  const Fragile = () => {
    if (broken) throw new Error('Broken');
    return <AppText>Mended</AppText>;
  };
  renderWithProviders(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  );
  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(screen.getByText('Mended')).toBeOnTheScreen();
  logged.mockRestore();
});

it('acts once on a double tap, whatever has come under the finger', () => {
  const [first, second] = [jest.fn(), jest.fn()];
  renderWithProviders(
    <>
      <Button label="Save" onPress={first} />
      <Button label="Delete" onPress={second} />
    </>,
  );
  const tap = (name: string, timestamp: number, pageX = 100) =>
    fireEvent.press(screen.getByRole('button', { name }), {
      nativeEvent: { pageX, pageY: 700, timestamp },
    });
  tap('Save', 1000);
  tap('Save', 1150);
  tap('Delete', 1300, 108);
  expect([first.mock.calls.length, second.mock.calls.length]).toEqual([1, 0]);
  tap('Delete', 1350, 250);
  tap('Delete', 2000, 250);
  expect(second).toHaveBeenCalledTimes(2);
});
