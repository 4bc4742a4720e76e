export const ftp = {};
