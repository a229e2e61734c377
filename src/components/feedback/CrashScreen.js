import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Frame from '../page/Frame';
import Scroller from '../page/Scroller';
import TitleBand from '../page/TitleBand';
import Empty from './Empty';

// The FallbackComponent of an ErrorBoundary. It needs no navigator around it.
export default function CrashScreen({ resetErrorBoundary }) {
  return (
    <Frame>
      <TitleBand title="Cargo Tracker" />
      <Scroller>
        <Empty
          icon={TriangleAlert}
          tone="bad"
          title="This screen stopped working"
          message="Your saved work is still on this phone."
          action={{ label: 'Go back', onPress: () => resetErrorBoundary() }}
        />
      </Scroller>
    </Frame>
  );
}
