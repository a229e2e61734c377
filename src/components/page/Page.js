import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import IconButton from '../controls/IconButton';
import BrandBand from './BrandBand';
import Frame from './Frame';
import NoData from './NoData';
import Scroller from './Scroller';
import StaleBanner from './StaleBanner';
import TitleBand from './TitleBand';
import WaitingChip from './WaitingChip';

export default function Page({
  title,
  query,
  action,
  notice,
  footer,
  scroll = true,
  children,
}) {
  const navigation = useNavigation();
  const isTabRoot = navigation.getState()?.type === 'tab';
  const fill = (part, meanwhile) => {
    if (typeof part !== 'function') {
      return part;
    }
    return query.data ? part(query.data) : meanwhile;
  };
  const body = (
    <>
      {notice}
      {fill(children, <NoData query={query} />)}
    </>
  );

  return (
    <Frame footer={fill(footer)} aboveTabBar={isTabRoot}>
      <TitleBand
        title={title}
        above={isTabRoot && <BrandBand />}
        left={
          !isTabRoot &&
          navigation.canGoBack() && (
            <IconButton
              icon={ChevronLeft}
              label="Back"
              tone="inverse"
              onPress={() => navigation.goBack()}
            />
          )
        }
        right={
          <>
            <WaitingChip />
            {action && <IconButton tone="inverse" {...action} />}
          </>
        }
      />
      <StaleBanner query={query} />
      {scroll ? <Scroller query={query}>{body}</Scroller> : body}
    </Frame>
  );
}
