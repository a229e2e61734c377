import { useState } from 'react';
import { readDay } from '../../../../rules/dates';
import { DateField } from '../../../components';

/** Gives `onChange` a day, or undefined while the text is blank or not a day. */
export default function DayFilter({ label, error, onChange }) {
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState();
  // Half a date is not a mistake, so it is judged when the user moves on.
  const judge = () => setProblem(typed.trim() && readDay(typed).problem);

  return (
    <DateField
      label={label}
      icon={null}
      value={typed}
      error={problem || error}
      onChange={text => {
        setTyped(text);
        setProblem(undefined);
        onChange(readDay(text).value);
      }}
      onBlur={judge}
      onSubmit={judge}
    />
  );
}
