import { StyleSheet, View } from 'react-native';
import { said } from '../../../../rules/statuses';
import { StatusDot, Text } from '../../../components';
import { space } from '../../../theme';
import { joined, moment } from '../../../utils/format';
import MovementPictures from '../documents/MovementPictures';
import EmailState from './EmailState';

function factsOf(movement) {
  const { fromStatus, toStatus, note, location, userName } = movement;
  const corrected = note && fromStatus && fromStatus !== toStatus;
  return joined(
    corrected && `Was ${said(fromStatus)}`,
    location && `Shelf ${location}`,

    userName && `By ${userName}`,
  );
}

/** One entry of a history. With `subject`, it says which record moved. */
export default function MovementRow({ movement, subject }) {
  const { toStatus, at, signer, note, email, waiting } = movement;
  const name =
    movement.serial ??
    movement.receiptNumber ??
    movement.deliveryNoteNumber ??
    movement.dispatchNumber;
  const facts = factsOf(movement);

  return (
    <View style={styles.row}>
      {subject && <Text variant="heading">{name}</Text>}
      <View style={styles.line}>
        <StatusDot status={toStatus} waiting={waiting} />
        <Text variant="detail">{moment(at)}</Text>
      </View>
      {!!facts && <Text variant="detail">{facts}</Text>}
      {!!signer && <Text variant="detail">Signed by {signer}</Text>}
      {!!note && <Text>{note}</Text>}
      {!!email && <EmailState email={email} />}
      <MovementPictures movement={movement} name={name} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingVertical: space.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
