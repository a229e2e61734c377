export const now = () => new Date().toISOString();

export const fromNow = ms => new Date(Date.now() + ms).toISOString();

// When the user acted: for a queued write, the time on their phone.
export const happenedAt = user => user.happenedAt ?? now();
