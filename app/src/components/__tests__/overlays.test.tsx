import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/render';
import { choose, confirm } from '../../store/dialogStore';
import { showToast } from '../../store/toastStore';

const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

function ask<Answer>(question: () => Promise<Answer>) {
  let answer!: Promise<Answer>;
  act(() => void (answer = question()));
  return answer;
}

describe('dialogs', () => {
  beforeEach(() => void renderWithProviders(<></>));

  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('answers %s with %s and closes', async (button, expected) => {
    const answer = ask(() => confirm({ title: 'Delete it?', confirmLabel: 'Delete' }));
    press(button);
    expect(await answer).toBe(expected);
    expect(screen.queryByText('Delete it?')).toBeNull();
  });

  it('cancels a question that another replaces', async () => {
    const first = ask(() => confirm({ title: 'First', confirmLabel: 'Yes' }));
    const second = ask(() => choose({ title: 'Second', choices: [{ value: 'a', label: 'A' }] }));
    press('A');
    expect([await first, await second]).toEqual([false, 'a']);
  });
});

describe('toasts', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    renderWithProviders(<></>);
  });
  afterEach(() => jest.useRealTimers());

  it('runs its action and goes', () => {
    const onPress = jest.fn();
    act(() => showToast({ message: 'Saved', action: { label: 'Undo', onPress } }));
    press('Undo');
    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Saved')).toBeNull();
  });

  it('gives a new toast its full time', () => {
    act(() => showToast({ message: 'One' }));
    act(() => jest.advanceTimersByTime(3000));
    act(() => showToast({ message: 'Two' }));
    act(() => jest.advanceTimersByTime(3000));
    expect(screen.getByText('Two')).toBeOnTheScreen();
    act(() => jest.advanceTimersByTime(1000));
    expect(screen.queryByText('Two')).toBeNull();
  });
});
