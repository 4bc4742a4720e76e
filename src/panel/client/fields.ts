import { z } from 'zod';

import { unescapeText } from './text';

/** Releases differ in which figures they send as text. */
export const numeric = z.union([z.number(), z.string().trim().min(1).transform(Number).pipe(z.number())]);

/** A name made of digits can arrive as a number. */
export const text = z.union([z.string(), z.number().transform(String)]);

export const optionalText = text.catch('');

/** A note or name that the panel stores HTML-escaped. */
export const escapedText = optionalText.transform(unescapeText);

/** What the panels store in place of an empty note. */
const notePrompts = ['Edit notes', 'Input Notes', '填写备注'];

export const noteText = escapedText.transform((note) => (notePrompts.includes(note) ? '' : note));

/** On or off, as `true`, `1` or `"1"`. */
export const flag = z.union([z.boolean(), numeric.transform((value) => value === 1)]);
