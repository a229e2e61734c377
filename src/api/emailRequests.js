import { paths } from './paths';

export const resendEmail = ({ id }) => ({
  title: 'Resend an email',
  requests: [{ url: paths.emailRequests(id, 'resend') }],
});
