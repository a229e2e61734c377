import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, touch } from '../../theme';
import IconButton from '../controls/IconButton';
import Input from './Input';
import Labelled from './Labelled';

export default function TextField({
  label,
  optional,
  hint,
  error,
  password,
  round,
  ...props
}) {
  const [shown, setShown] = useState(false);
  const secret = password && {
    keypad: 'verbatim',
    secureTextEntry: !shown,
    right: (
      <IconButton
        icon={shown ? EyeOff : Eye}
        label={shown ? 'Hide password' : 'Show password'}
        tone="muted"
        onPress={() => setShown(!shown)}
      />
    ),
  };
  return (
    <Labelled
      label={!round && label}
      optional={optional}
      hint={hint}
      error={error}
    >
      <Input
        label={label}
        invalid={!!error}
        {...(round && { placeholder: label, boxStyle: styles.round })}
        {...secret}
        {...props}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  round: {
    minHeight: touch.oneHanded,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
  },
});
