/** Answers with a worker's PDF, under a name that is safe in a header. */
export const sendPdf = (reply, name, bytes) =>
  reply
    .type('application/pdf')
    .header(
      'content-disposition',
      `inline; filename="${name.replace(/[^\w-]+/g, '_')}.pdf"`,
    )
    .send(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength));
