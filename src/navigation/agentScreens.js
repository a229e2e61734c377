import Package from 'lucide-react-native/icons/package';
import UserRound from 'lucide-react-native/icons/user-round';
import Account from '../screens/agent/Account';
import Instruction from '../screens/agent/Instruction';
import Receipts from '../screens/shared/receipts/Receipts';

// Tab order: Receipts, Invoices, Account.
export const tabs = {
  Receipts: { component: Receipts, icon: Package },
  Account: { component: Account, icon: UserRound },
};

export const screens = {
  Instruction,
};
