import { create } from 'zustand';
import { t } from '../i18n/t';

interface Choice<Value> {
  value: Value;
  label: string;
  destructive?: boolean;
}

interface Question {
  title: string;
  message?: string;
  /** Null leaves the button out. Android's back button and Escape still cancel. */
  cancelLabel?: string | null;
}

interface OpenDialog extends Question {
  choices: readonly Choice<string>[];
  answer: (value?: string) => void;
}

export const useDialogStore = create<{ dialog?: OpenDialog }>(() => ({}));

/** Resolves to the chosen value, or to undefined on Cancel or when another dialog replaces it. */
export function choose<const Value extends string>(
  question: Question & { choices: readonly Choice<Value>[] },
): Promise<Value | undefined> {
  useDialogStore.getState().dialog?.answer();
  return new Promise((resolve) => {
    const answer = (value?: string) => {
      useDialogStore.setState({ dialog: undefined });
      resolve(value as Value | undefined);
    };
    useDialogStore.setState({ dialog: { ...question, answer } });
  });
}

export async function confirm({
  confirmLabel,
  destructive,
  ...question
}: Question & { confirmLabel: string; destructive?: boolean }): Promise<boolean> {
  const choices = [{ value: 'yes', label: confirmLabel, destructive }];
  return (await choose({ ...question, choices })) !== undefined;
}

/** Tells the user something that a toast would not hold. Resolves once they have closed it. */
export async function inform(news: Question): Promise<void> {
  await choose({ cancelLabel: t('common.close'), ...news, choices: [] });
}

/** Asks before what was typed or chosen is thrown away. */
export const confirmDiscard = (question: Question): Promise<boolean> =>
  confirm({
    cancelLabel: t('common.keepEditing'),
    ...question,
    confirmLabel: t('common.discard'),
    destructive: true,
  });
