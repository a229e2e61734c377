import { useState } from 'react';
import { receiptName, useReceipt, useReceipts } from '../../../api/receipts';
import { FilterField, StatusDot } from '../../../components';
import { joined } from '../../../utils/format';

const asOption = receipt => ({
  value: receipt.id,
  label: receiptName(receipt),
  detail: joined(receipt.agent?.code, receipt.description),
  right: <StatusDot status={receipt.status} />,
});

export default function ReceiptFilter({ value, onChange }) {
  const [search, setSearch] = useState('');
  const chosen = useReceipt(value).data;
  return (
    <FilterField
      label="Receipt"
      all="All receipts"
      value={value}
      valueLabel={chosen && receiptName(chosen)}
      onChange={onChange}
      query={useReceipts({ q: search.trim() })}
      onSearch={setSearch}
      toOption={asOption}
    />
  );
}
