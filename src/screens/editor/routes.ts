import type { SaveContext } from '../../state/editor/afterSave';

/** A text that the user may start from, or a file on the server that has one. */
export type Template = { name: string } & ({ text: string } | { path: string });

export type EditorRoutes = {
  Editor: SaveContext & {
    /** Empty while the screen is only preloaded. */
    path: string;
    /** The line to show, counted from 1. */
    line?: number;
    /** In place of the file's name. */
    title?: string;
    templates?: Template[];
  };
};
