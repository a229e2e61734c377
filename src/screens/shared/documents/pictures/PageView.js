import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { usePictureUri } from '../../../../api/pictures';
import { Card, Empty, Loading } from '../../../../components';
import { space } from '../../../../theme';
import ZoomedImage from './ZoomedImage';

const NOT_HERE =
  'This page is not on the phone yet. It opens once there is a connection.';

/** One picture at full size, filling its parent. Give each picture its own key. */
export default function PageView({ picture, label, onSwipe, style }) {
  const {
    data: uri,
    error,
    isFetching,
    refetch,
  } = usePictureUri(picture, 'file');
  const [frame, setFrame] = useState(null);
  const [size, setSize] = useState(null);

  useEffect(() => {
    if (uri) {
      // A file that has just moved fails here, and its new address follows.
      Image.getSize(
        uri,
        (width, height) => setSize({ width, height }),
        () => {},
      );
    }
  }, [uri]);

  const waiting =
    error && !isFetching ? (
      <Card style={styles.failure}>
        <Empty
          icon={ImageOff}
          title="This page cannot be shown"
          message={error.unreachable ? NOT_HERE : error.message}
          action={{ label: 'Try again', onPress: () => refetch() }}
        />
      </Card>
    ) : (
      <Loading />
    );

  return (
    <View
      testID="page-view"
      style={[styles.frame, style]}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      {size && frame ? (
        <ZoomedImage
          uri={uri}
          label={label}
          sizes={{ frame, picture: size }}
          onSwipe={onSwipe}
        />
      ) : (
        waiting
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  failure: { margin: space.lg },
});
