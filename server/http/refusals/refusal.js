// A request that the server turns down on purpose. The files beside this one
// are the catalogue: one file an area, one function a reason.
export class Refusal extends Error {
  constructor(status, code, message, { fields, current, retryAfter } = {}) {
    super(message);
    this.status = status;
    this.retryAfter = retryAfter;
    this.body = { code, message, fields, current };
  }
}

// A broken rule whose sentence belongs beside one field of a form.
export const fieldRefusal = (code, field, message) =>
  new Refusal(422, code, message, { fields: { [field]: message } });
