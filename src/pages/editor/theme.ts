import { HighlightStyle, syntaxHighlighting } from '@codemirror/language';
import { EditorView } from '@codemirror/view';
import { tags } from '@lezer/highlight';

import { palettes, space, type Palette } from '../../styles/tokens';
import type { Appearance } from './messages';

const highlighting = (palette: Palette) =>
  HighlightStyle.define([
    { tag: [tags.keyword, tags.tagName, tags.heading, tags.processingInstruction], color: palette.accent },
    { tag: [tags.string, tags.quote, tags.regexp], color: palette.good },
    {
      tag: [tags.number, tags.bool, tags.null, tags.atom, tags.className, tags.typeName],
      color: palette.warning,
    },
    {
      tag: [
        tags.propertyName,
        tags.definition(tags.variableName),
        tags.function(tags.variableName),
        tags.standard(tags.variableName),
      ],
      color: palette.second,
    },
    { tag: [tags.comment, tags.meta], color: palette.muted, fontStyle: 'italic' },
  ]);

export function appearanceOf({ isDark, wraps, textSize, label }: Appearance) {
  const palette = palettes[isDark ? 'dark' : 'light'];
  const activeLine = `${palette.text}0D`;
  const theme = {
    '&': { height: '100%', fontSize: `${textSize}px`, color: palette.text, background: palette.background },
    '&.cm-focused': { outline: 'none' },
    '.cm-scroller': { fontFamily: 'inherit', lineHeight: '1.55', scrollbarWidth: 'thin' },
    // The last line can scroll clear of a toast.
    '.cm-content': { caretColor: palette.icon, padding: `${space.sm}px 0 96px` },
    '.cm-line': { padding: `0 ${space.sm}px` },
    '.cm-content ::selection': { background: `${palette.fill}55` },
    '.cm-gutters': { background: palette.background, color: palette.muted, borderColor: palette.line },
    '.cm-lineNumbers .cm-gutterElement': { minWidth: '40px', padding: `0 ${space.sm}px` },
    '.cm-activeLine': { background: activeLine },
    '.cm-activeLineGutter': { background: activeLine, color: palette.accent },
    '.cm-specialChar': { color: palette.bad },
    '.cm-searchMatch': { background: `${palette.fill}38` },
    '.cm-searchMatch-selected': { background: `${palette.fill}38`, outline: `1.5px solid ${palette.icon}` },
    '.cm-panels': { display: 'none' },
  };
  return [
    EditorView.theme(theme, { dark: isDark }),
    syntaxHighlighting(highlighting(palette)),
    EditorView.contentAttributes.of({ 'aria-label': label }),
    wraps ? EditorView.lineWrapping : [],
  ];
}
