import { expect, test } from 'vitest';

import { createQuestions } from './questions';

test('questions take turns, and a double tap asks once', async () => {
  const { open, confirm } = createQuestions();
  const answers = ['Stop?', 'Stop?', 'Replace?'].map((title) =>
    confirm({ title, message: '', action: 'Yes' }),
  );

  expect(open.getState()!.title).toBe('Stop?');
  open.getState()!.answer(true);
  await expect.poll(() => open.getState()?.title).toBe('Replace?');
  open.getState()!.answer(true);
  expect(await Promise.all(answers)).toEqual([true, false, true]);
});
