import { memo, use, useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import TextField from '../fields/TextField';
import { Reveal } from '../page/Scroller';

// Binds any control that takes `value`, `onChange` and `error` to the form.
// `affects` names another value whose error this one's change can mend.
function Field({ name, affects, as: Control = TextField, ...props }) {
  const {
    field: { ref: register, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name, rules: { deps: affects } });
  const reveal = use(Reveal);
  const frame = useRef(null);
  const input = useRef(null);

  // A blocked save focuses its first bad field. Not every control can take
  // the focus, so the page scrolls to it as well.
  useEffect(() => {
    register({
      focus() {
        input.current?.focus?.();
        reveal(frame.current);
      },
    });
  }, [register, reveal]);

  return (
    <View ref={frame} collapsable={false}>
      <Control
        ref={input}
        value={value}
        onChange={onChange}
        onBlur={onBlur}
        error={error?.message}
        {...props}
      />
    </View>
  );
}

// A form is drawn again as it becomes ready, and whenever its record changes.
export default memo(Field);
