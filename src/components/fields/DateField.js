import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { readDay } from '../../../rules/dates';
import { day } from '../../utils/format';
import TextField from './TextField';

// Takes any spelling of a day, and rewrites it once the user moves on, so
// they see how it was read.
export default function DateField({ value, onChange, onBlur, ...props }) {
  const [typing, setTyping] = useState(false);
  const read = !typing && value && readDay(value).value;
  return (
    <TextField
      icon={Calendar}
      keypad="verbatim"
      placeholder="DD Mon YYYY"
      value={read ? day(read) : value}
      onChange={text => {
        setTyping(true);
        onChange(text);
      }}
      onBlur={() => {
        setTyping(false);
        onBlur?.();
      }}
      {...props}
    />
  );
}
