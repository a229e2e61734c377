import { useIsFocused } from '@react-navigation/native';
import { confirm, toast } from '../../../../components';
import { joined } from '../../../../utils/format';
import { faultIn, readTyped } from '../readTyped';
import { useHandScanner } from './useHandScanner';
import { useVerdicts } from '../useVerdicts';

const TOASTS = { good: 'good', bad: 'bad' };

async function tell({ tone, title, message, action }) {
  if (!action) {
    toast[TOASTS[tone] ?? 'info'](joined(title, message));
  } else if (await confirm({ title, message, confirmLabel: action.label })) {
    action.onPress();
  }
}

/** Gives a hand scanner's scans to ScanSheet's `onScan` while no sheet is open. */
export default function HandScans({ onScan }) {
  const take = useVerdicts(onScan, verdict => verdict && tell(verdict));
  function onRead(text) {
    const fault = faultIn(text);
    return fault ? toast.bad(fault) : take(readTyped(text));
  }
  useHandScanner(onRead, useIsFocused());
  return null;
}
