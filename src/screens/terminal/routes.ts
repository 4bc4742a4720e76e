export type TerminalRoutes = {
  Terminal: { folder?: string } | undefined;
};
