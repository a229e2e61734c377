import X from 'lucide-react-native/icons/x';
import { Modal } from 'react-native';
import IconButton from '../controls/IconButton';
import Frame from './Frame';
import TitleBand from './TitleBand';

// A page that slides over the whole screen. Mount it to open it.
export default function Sheet({ title, footer, onClose, children }) {
  return (
    <Modal
      aria-label={title}
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Frame role="none" footer={footer}>
        <TitleBand
          title={title}
          left={
            <IconButton
              icon={X}
              label="Close"
              tone="inverse"
              onPress={onClose}
            />
          }
        />
        {children}
      </Frame>
    </Modal>
  );
}
