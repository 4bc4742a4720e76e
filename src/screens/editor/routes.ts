import type { SaveContext } from '../../state/editor/afterSave';

export type EditorRoutes = {
  Editor: SaveContext & {
    /** Empty while the screen is only preloaded. */
    path: string;
    /** The line to show, counted from 1. */
    line?: number;
    /** In place of the file's name. */
    title?: string;
    /** Files on the server whose text the user may start from. */
    templates?: { name: string; path: string }[];
  };
};
