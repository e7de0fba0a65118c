export const sha256 = (bytes) => crypto.subtle.digest('SHA-256', bytes);
