import X from 'lucide-react-native/icons/x';
import IconButton from '../controls/IconButton';
import TitleBand from './TitleBand';
import WaitingChip from './WaitingChip';

// The header of the camera and the viewer. It has no ground of its own.
export default function DarkHeader({ title, detail, onClose, children }) {
  return (
    <TitleBand
      dark
      title={title}
      detail={detail}
      left={
        <IconButton icon={X} label="Close" tone="inverse" onPress={onClose} />
      }
      right={
        <>
          <WaitingChip />
          {children}
        </>
      }
    />
  );
}
