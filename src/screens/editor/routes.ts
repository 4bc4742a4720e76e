export type EditorRoutes = {
  Editor: {
    path: string;
    /** In place of the file's name. */
    title?: string;
    /** Files on the server whose text the user may start from. */
    templates?: { name: string; path: string }[];
  };
};
