import { paths } from './http/paths';

export const resendEmail = ({ id }) => ({
  title: 'Resend an email',
  requests: [{ url: paths.emailRequests(id, 'resend') }],
});
