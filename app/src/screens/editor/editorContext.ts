import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { EditorState } from '../../store/editor/draftStore';
import type { EditorSession } from '../../store/editor/editorSession';

export const EditorContext = createContext<EditorSession | undefined>(undefined);

export function useEditor(): EditorSession {
  const session = use(EditorContext);
  if (!session) throw new Error('This part belongs inside the entry editor.');
  return session;
}

/** Each part of the form selects its own values, so that a keystroke redraws little. */
export function useEditorState<Part>(select: (state: EditorState) => Part): Part {
  return useStore(useEditor().drafts.state, useShallow(select));
}
