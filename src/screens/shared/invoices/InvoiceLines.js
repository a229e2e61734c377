import { totalOf } from '../../../../rules/invoices';
import { Card, Rows } from '../../../components';
import { dollars, quantity } from '../../../utils/format';
import AmountRow from './AmountRow';

export default function InvoiceLines({ lines }) {
  return (
    <Card title="Lines">
      <Rows>
        {lines.map((line, position) => (
          <AmountRow
            key={position}
            title={line.description}
            detail={`${quantity(line.qty)} × ${dollars(line.unitPrice)}`}
            amount={totalOf([line])}
          />
        ))}
      </Rows>
    </Card>
  );
}
