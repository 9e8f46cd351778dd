import { wallClockNow } from '@spotting/core/time/observedAt';
import type { ImportChoices } from '@spotting/core/transfer/source';
import { getStringAsync } from 'expo-clipboard';
import { create } from 'zustand';
import { t } from '../../i18n/t';
import { onLogbookOpened } from '../logbookStore';
import { showToast } from '../toastStore';
import { previewFile, useImport } from './importStore';

/** The list on the Paste screen. It stays until it is imported, so that Back loses nothing. */
export const usePaste = create<{ text: string; choices: ImportChoices }>(() => ({
  text: '',
  choices: {},
}));

/** The date and place that the form shows. Unless the user says otherwise, a list is today's. */
export const withToday = (choices: ImportChoices): ImportChoices => ({
  date: wallClockNow().date,
  ...choices,
});

export async function pasteFromClipboard(): Promise<void> {
  // A refusal to share the clipboard looks the same as an empty one.
  const pasted = await getStringAsync().catch(() => '');
  if (pasted.trim() === '') return showToast({ message: t('paste.nothing') });
  usePaste.setState(({ text }) => ({ text: text.trim() ? `${text}\n${pasted}` : pasted }));
}

export function previewList(): Promise<void> {
  const { text, choices } = usePaste.getState();
  return previewFile({ name: t('paste.name'), text }, withToday(choices));
}

const clearList = () => usePaste.setState(usePaste.getInitialState());

useImport.subscribe(({ finished }, { preview }) => {
  const isImported = finished?.leftOut === 0 && preview?.file.text === usePaste.getState().text;
  if (isImported) clearList();
});

// A list typed signed out follows its author into an account. An account's list stays its own.
onLogbookOpened((open, before) => before?.userId && before.userId !== open.userId && clearList());
