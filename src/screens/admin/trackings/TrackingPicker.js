import { useState } from 'react';
import { useTrackings } from '../../../api/trackings';
import { Button, PickerSheet, StatusDot } from '../../../components';
import { joined, moment } from '../../../utils/format';

const NONE_WAITING = {
  title: 'No boxes are waiting for a receipt',
  message: 'Close this and scan the labels instead.',
};

const toOption = ({ id, serial, carrier, status, registeredAt }) => ({
  value: id,
  label: serial,
  detail: joined(carrier, moment(registeredAt)),
  right: status !== 'Arrived' && <StatusDot status={status} />,
});

export default function TrackingPicker({ onClose, ...picking }) {
  const [q, setQ] = useState('');
  return (
    <PickerSheet
      title="Boxes with no receipt"
      query={useTrackings({ q, unlinked: true })}
      onSearch={setQ}
      toOption={toOption}
      empty={NONE_WAITING}
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
      {...picking}
    />
  );
}
