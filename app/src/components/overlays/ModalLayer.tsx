import { useId, useLayoutEffect } from 'react';
import { create } from 'zustand';
import DialogHost from './DialogHost';
import SystemWindow, { type WindowProps } from './SystemWindow';
import ToastHost from './ToastHost';

const useOpenLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * A modal covers whatever is outside it. So toasts and dialogs are drawn in the topmost open layer,
 * or at the app's root when there is none.
 */
export function Overlays({ layerId }: { layerId?: string }) {
  const isOnTop = useOpenLayers(({ ids }) => ids[ids.length - 1] === layerId);
  if (!isOnTop) return null;
  return (
    <>
      <ToastHost />
      <DialogHost />
    </>
  );
}

/** Use in place of `Modal`. It is open while it is mounted. */
export default function ModalLayer({ label, onClose, children }: WindowProps) {
  const id = useId();
  useLayoutEffect(() => {
    useOpenLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenLayers.setState(({ ids }) => ({ ids: ids.filter((it) => it !== id) }));
  }, [id]);
  return (
    <SystemWindow label={label} onClose={onClose}>
      {children}
      <Overlays layerId={id} />
    </SystemWindow>
  );
}
