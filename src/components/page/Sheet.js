import X from 'lucide-react-native/icons/x';
import IconButton from '../controls/IconButton';
import Cover from './Cover';
import Frame from './Frame';
import TitleBand from './TitleBand';
import WaitingChip from './WaitingChip';

// A page that slides over the whole screen. Mount it to open it. Another Cover,
// such as the scanner, is shown `instead` of it and not on top.
export default function Sheet({ title, footer, instead, onClose, children }) {
  return (
    <Cover label={title} onClose={onClose}>
      {instead || (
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
            right={<WaitingChip />}
          />
          {children}
        </Frame>
      )}
    </Cover>
  );
}
