import Package from 'lucide-react-native/icons/package';
import Receipt from 'lucide-react-native/icons/receipt';
import UserRound from 'lucide-react-native/icons/user-round';
import Account from '../screens/agent/Account';
import Instruction from '../screens/agent/Instruction';
import Invoices from '../screens/shared/invoices/Invoices';
import Receipts from '../screens/shared/receipts/Receipts';

// Tab order: Receipts, Invoices, Account.
export const tabs = {
  Receipts: { component: Receipts, icon: Package },
  Invoices: { component: Invoices, icon: Receipt },
  Account: { component: Account, icon: UserRound },
};

export const screens = {
  Instruction,
};
