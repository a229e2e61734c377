import UserRound from 'lucide-react-native/icons/user-round';
import Account from '../screens/agent/Account';

// Tab order: Receipts, Invoices, Account.
export const tabs = {
  Account: { component: Account, icon: UserRound },
};

export const screens = {};
