import { useEffect } from 'react';
import { Card, Field, Toggle } from '../../../components';
import PhotosField from '../../shared/documents/PhotosField';
import { lookForPosition } from './position';
import SignatureField from './SignatureField';

export default function HandOverFields({
  signerLabel = 'Signed by',
  photosLabel = 'Photos of the goods',
  withEmail = true,
  children,
}) {
  useEffect(() => {
    lookForPosition();
  }, []);

  return (
    <Card title="Hand-over">
      {children}
      <Field name="signer" label={signerLabel} keypad="name" />
      <Field name="signature" label="Signature" as={SignatureField} />
      <Field name="photos" label={photosLabel} as={PhotosField} optional />
      {withEmail && <Field name="emailAgent" label="Email agent" as={Toggle} />}
    </Card>
  );
}
