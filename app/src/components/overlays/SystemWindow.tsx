import type { ReactNode } from 'react';
import { Modal } from 'react-native';

export interface WindowProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** It takes Android's back button, and a browser's Escape key and focus. */
export default function SystemWindow({ label, onClose, children }: WindowProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
