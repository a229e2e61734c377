import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useEffect } from 'react';
import { Modal } from 'react-native';
import { create } from 'zustand';
import { WHOLE_SCREEN } from './wholeScreen';

const Covered = createContext(false);

const useCovers = create(() => ({ open: 0 }));

const count = by => useCovers.setState(({ open }) => ({ open: open + by }));

export const isCovered = () => useCovers.getState().open > 0;

export const useIsCovered = () => useCovers(isCovered);

// Slides over the whole screen. One inside another shares its modal, since iOS
// leaves the outer one stuck on screen when two close together.
export default function Cover({ label, onClose, children }) {
  const visible = useIsFocused();
  useEffect(() => {
    if (visible) {
      count(1);
      return () => count(-1);
    }
  }, [visible]);

  return use(Covered) ? (
    children
  ) : (
    <Modal
      visible={visible}
      aria-label={label}
      animationType="slide"
      {...WHOLE_SCREEN}
      onRequestClose={onClose}
    >
      <Covered value>{children}</Covered>
    </Modal>
  );
}
