import Camera from 'lucide-react-native/icons/camera';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow, Text } from '../../../../components';
import { colors, radius, space } from '../../../../theme';
import Filmstrip from '../pictures/Filmstrip';
import PageView from '../pictures/PageView';

export default function PageReview({ review, room }) {
  const { pages, page, shown, busy } = review;
  const tool = { kind: 'text', disabled: busy };
  const roomLeft = room ? `Room for ${room} more` : 'No room for more';

  return (
    <View style={styles.review}>
      <PageView
        key={page.id}
        picture={page}
        label={`Page ${shown + 1}`}
        style={styles.page}
        onSwipe={review.step}
      />
      <ButtonRow>
        {!!page.original && (
          <Button
            {...tool}
            icon={RotateCw}
            label="Rotate"
            onPress={review.rotate}
          />
        )}
        <Button
          {...tool}
          icon={Camera}
          label="Retake"
          onPress={review.retake}
        />
        <Button
          {...tool}
          tone="bad"
          icon={Trash2}
          label="Remove"
          onPress={review.remove}
        />
      </ButtonRow>
      <View style={styles.pages}>
        <Filmstrip pictures={pages} shown={shown} onShow={review.show} />
        <View style={styles.tally}>
          <Text variant="detail">{`Page ${shown + 1} of ${pages.length}`}</Text>
          <Text variant="detail" style={styles.flushRight}>
            {page.replaces ? 'Replaces the blurry one' : roomLeft}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  review: { flex: 1, gap: space.sm, padding: space.md },
  page: { borderRadius: radius.card, backgroundColor: colors.tint },
  pages: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
  },
  tally: { alignItems: 'flex-end', maxWidth: '60%' },
  flushRight: { textAlign: 'right' },
});
