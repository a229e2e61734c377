// Hermes has no crypto.getRandomValues, so this import must come before uuid.
import 'react-native-get-random-values';
import { v4 } from 'uuid';

export const newId = () => v4();
