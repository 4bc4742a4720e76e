export const pagePort = Number(process.env.PORT || 8081);
