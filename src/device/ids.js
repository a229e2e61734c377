// Hermes has no crypto.getRandomValues, so this import must come before uuid.
import 'react-native-get-random-values';
import { v7 } from 'uuid';

// Ids that follow the clock keep the server's indexes compact.
export const newId = () => v7();
