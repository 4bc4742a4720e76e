import {
  closeSearchPanel,
  findNext,
  getSearchQuery,
  openSearchPanel,
  search,
  searchPanelOpen,
  SearchQuery,
  setSearchQuery,
} from '@codemirror/search';
import type { EditorState } from '@codemirror/state';
import { EditorView } from '@codemirror/view';

import type { Matches, Query } from './messages';

const MOST_COUNTED = 999;

/** The app draws the fields. CodeMirror marks matches only while it has a panel, so it gets an empty one. */
export const finding = search({
  createPanel: () => ({ dom: document.createElement('div') }),
  scrollToMatch: (range) => EditorView.scrollIntoView(range, { y: 'center', xMargin: 80 }),
});

export function find(view: EditorView, query: Query | null) {
  if (!query) return void closeSearchPanel(view);
  if (!searchPanelOpen(view.state)) openSearchPanel(view);
  // From the start of the selection, so that a match stays current while more of it is typed.
  view.dispatch({
    effects: setSearchQuery.of(new SearchQuery({ ...query, literal: true })),
    selection: { anchor: view.state.selection.main.from },
  });
  if (query.search) findNext(view);
}

export function countMatches(state: EditorState): Matches {
  const matches: Matches = { kind: 'matches', current: 0, total: 0, hasMore: false };
  const query = getSearchQuery(state);
  if (!query.valid) return matches;

  const { from, to } = state.selection.main;
  const cursor = query.getCursor(state);
  for (let match = cursor.next(); !match.done; match = cursor.next()) {
    if (matches.total === MOST_COUNTED) return { ...matches, hasMore: true };
    matches.total += 1;
    if (match.value.from === from && match.value.to === to) matches.current = matches.total;
  }
  return matches;
}
