export const toggled = (records, record) =>
  records.some(({ id }) => id === record.id)
    ? records.filter(({ id }) => id !== record.id)
    : [...records, record];
