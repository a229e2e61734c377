import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import { Button, ButtonRow, Empty, Page } from '../../../../components';
import { plural } from '../../../../utils/format';
import PageReview from './PageReview';
import { roomBeside } from './room';
import { useReview } from './useReview';
import { useSavePages } from './useSavePages';

export default function AddPages({ route }) {
  const { title, tray, slots, first, saveTo } = route.params;
  const review = useReview(tray, first);
  const { pages, busy, add } = review;
  const save = useSavePages(pages, { tray, saveTo });
  const room = roomBeside(pages, slots);

  return (
    <Page
      title={title}
      scroll={false}
      action={{
        icon: Images,
        label: 'Choose a picture',
        disabled: !room,
        onPress: () => add('library'),
      }}
      footer={
        <ButtonRow>
          <Button
            kind="outline"
            icon={Plus}
            label="Add page"
            disabled={!room || busy}
            onPress={() => add('camera')}
          />
          <Button
            label={saveTo ? `Save ${plural(pages.length, 'page')}` : 'Done'}
            busy={busy}
            disabled={Boolean(saveTo) && !pages.length}
            onPress={() => review.run(save)}
          />
        </ButtonRow>
      }
    >
      {pages.length ? (
        <PageReview review={review} room={room} />
      ) : (
        <Empty
          icon={Camera}
          title="No pages"
          message="Add a page with the camera, or choose a picture from this phone."
        />
      )}
    </Page>
  );
}
