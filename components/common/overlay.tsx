import type { ReactNode } from 'react';
import { Modal } from 'react-native';

export type OverlayProps = { label: string; onClose(): void; children: ReactNode };

/** A layer over the whole window. */
export function Overlay({ label, onClose, children }: OverlayProps) {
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
