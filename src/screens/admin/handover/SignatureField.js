import Signature from 'lucide-react-native/icons/signature';
import { useEffect, useState } from 'react';
import { Image, Keyboard, StyleSheet } from 'react-native';
import { Button, Labelled } from '../../../components';
import { fileUri } from '../../../device/files';
import { colors, radius } from '../../../theme';
import SignatureSheet from './SignatureSheet';

/** Its value is the name of the signature's file. */
export default function SignatureField({ label, value, onChange, error }) {
  const [signing, setSigning] = useState(false);
  const [uri, setUri] = useState();
  useEffect(() => {
    if (value) {
      fileUri(value).then(setUri, () => setUri(undefined));
    }
  }, [value]);

  function open() {
    Keyboard.dismiss();
    setSigning(true);
  }

  function signed(file) {
    setSigning(false);
    onChange(file);
  }

  return (
    <Labelled label={label} error={error}>
      {!!value && !!uri && (
        <Image
          source={{ uri }}
          alt="The signature"
          aria-label="The signature"
          resizeMode="contain"
          style={styles.preview}
        />
      )}
      <Button
        kind={value ? 'text' : 'outline'}
        icon={Signature}
        label={value ? 'Sign again' : 'Sign'}
        onPress={open}
      />
      {signing && (
        <SignatureSheet onSigned={signed} onClose={() => setSigning(false)} />
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: 120,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.field,
  },
});
