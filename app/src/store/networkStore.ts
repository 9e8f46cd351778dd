import { create } from 'zustand';

/** What the system says. It is a hint: being online does not mean that the server can be reached. */
export const useNetwork = create<{ online: boolean }>(() => ({ online: true }));
