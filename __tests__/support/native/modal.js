import { state } from './state';

/** React Native's Modal, counted: iOS shows and dismisses only one at a time. */
export const modal = React =>
  function Modal({ visible = true, children, ...props }) {
    React.useEffect(() => {
      if (visible) {
        state.modals += 1;
        state.modalsOverlapped ||= state.modals > 1;
        return () => {
          state.modals -= 1;
        };
      }
    }, [visible]);
    return visible ? React.createElement('Modal', props, children) : null;
  };
