import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet, View } from 'react-native';
import { MAX_ATTACHMENTS } from '../../../../rules/limits';
import { paths } from '../../../api/http/paths';
import { confirm, IconButton, Text } from '../../../components';
import { space } from '../../../theme';
import { plural } from '../../../utils/format';
import { useSharePdf } from './useSharePdf';

const RECORDS_WITH_PDF = { receipt: paths.receipts, invoice: paths.invoices };

const agreesToLeaveOut = count =>
  confirm({
    title: 'Share without every page?',
    message: `The PDF will lack ${plural(count, 'page')} that the server does not have yet.`,
    confirmLabel: 'Share',
  });

/** How many slots are taken, and the button that shares them all as one PDF. */
export default function DocumentsTally({
  parentType,
  parentId,
  name,
  pictures,
  count,
}) {
  const { share, busy } = useSharePdf();
  const pathOf = RECORDS_WITH_PDF[parentType];
  const queued = pictures.filter(picture => picture.upload).length;

  async function shareAll() {
    if (!queued || (await agreesToLeaveOut(queued))) {
      await share(pathOf(parentId, 'documents.pdf'), `${name}-documents`);
    }
  }

  return (
    <View style={styles.tally}>
      <Text variant="detail">{`${count} of ${MAX_ATTACHMENTS}`}</Text>
      {pathOf && pictures.length > queued && (
        <IconButton
          icon={Share2}
          label="Share all as PDF"
          busy={busy}
          style={styles.share}
          onPress={shareAll}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tally: { flexDirection: 'row', alignItems: 'center' },
  // The touch target reaches into the card's padding, so the line keeps its height.
  share: { marginVertical: -14, marginRight: -space.md },
});
