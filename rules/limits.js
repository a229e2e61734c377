export const MAX_WEIGHT_LB = 10_000;
export const MAX_PIECES = 999;
export const MAX_SIDE_IN = 1200;
export const MAX_TRACKINGS = 200;
export const MAX_DOLLARS = 10_000_000;

export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;

// A search stops counting here, and its tabs say "50+".
export const MOST_COUNTED_MATCHES = 50;

export const MAX_ATTACHMENTS = 10;
export const MAX_PICTURE_PX = 1600;
export const MAX_PICTURE_BYTES = 5 * 1024 * 1024;
export const JPEG_QUALITY = 70;
