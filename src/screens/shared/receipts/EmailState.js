import { resendEmail } from '../../../api/movements';
import { Notice, Text } from '../../../components';
import { useWrite } from '../saving/useWrite';

export default function EmailState({ email }) {
  const { write, busy } = useWrite();
  if (email.state !== 'Failed') {
    return <Text variant="detail">Email {email.state.toLowerCase()}</Text>;
  }

  const resend = () => write([resendEmail(email)], 'Email queued again');
  return (
    <Notice
      tone="bad"
      title="Email failed"
      message={email.error}
      action={{ label: 'Resend', onPress: resend, busy }}
    />
  );
}
