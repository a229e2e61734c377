import { emailRequestListSchema } from '../../../rules/schemas/movements.js';
import { resource } from '../../http/resource.js';
import { emailWorker } from '../../jobs/email.js';
import {
  getEmailRequest,
  listEmailRequests,
  resendEmail,
} from './operations.js';
import { EMAIL_JOB } from './queue.js';

const routes = resource('Email', {
  'GET /email-requests': {
    access: 'admin',
    summary: 'List emails, newest first',
    input: emailRequestListSchema,
    answer: 'EmailRequestList',
    run: listEmailRequests,
  },
  'GET /email-requests/:id': {
    access: 'admin',
    summary: 'Read the state of an email',
    answer: 'EmailRequest',
    run: getEmailRequest,
  },
  'POST /email-requests/:id/resend': {
    access: 'admin',
    summary: 'Queue a Failed email again',
    answer: 'EmailRequest',
    run: resendEmail,
  },
});

export default async function emailRequests(app) {
  app.jobs.add(EMAIL_JOB, emailWorker(app));
  await app.register(routes);
}
