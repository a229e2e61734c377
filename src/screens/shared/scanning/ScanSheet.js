import { useRef, useState } from 'react';
import { Button, Cover, Frame, Notice } from '../../../components';
import { useIsAdmin } from '../../../store/session';
import Scanner from './Scanner';
import { useVerdicts } from './useVerdicts';

/**
 * The scanner over the whole screen; mount it to open it. `onScan(scan)` runs
 * for one scan at a time. If it gives a verdict (a Notice's props), the sheet
 * shows that and scans on; if it gives nothing, the sheet closes.
 */
export default function ScanSheet({
  title = 'Scan',
  hint = 'Point at the barcode on the label',
  prefer,
  doneLabel,
  onScan,
  onMoreNumbers,
  onClose,
}) {
  const [verdict, setVerdict] = useState(null);
  const finished = useRef(false);
  const take = useVerdicts(
    scan => finished.current || onScan(scan),
    result => {
      if (!result) {
        finished.current = true;
        onClose();
      } else if (!finished.current) {
        setVerdict(result);
      }
    },
  );

  return (
    <Cover label={title} onClose={onClose}>
      <Frame
        role="none"
        footer={
          doneLabel && <Button large label={doneLabel} onPress={onClose} />
        }
      >
        <Scanner
          title={title}
          hint={hint}
          prefer={prefer}
          readsPictures={useIsAdmin()}
          onScan={take}
          onMoreNumbers={onMoreNumbers}
          onClose={onClose}
        >
          {verdict && <Notice large {...verdict} />}
        </Scanner>
      </Frame>
    </Cover>
  );
}
