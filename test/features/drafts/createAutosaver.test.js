import { AUTOSAVE_DELAY_MS, createAutosaver } from '../../../src/features/drafts/createAutosaver';

let writeDraft, autosaver;

beforeEach(() => {
  jest.useFakeTimers();
  writeDraft = jest.fn().mockResolvedValue(true);
  autosaver = createAutosaver(writeDraft);
});

afterEach(() => jest.useRealTimers());

test('continuous typing writes once per delay', async () => {
  for (let index = 0; index < 20; index += 1) {
    autosaver.recordChange();
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS / 10);
  }

  expect(writeDraft).toHaveBeenCalledTimes(2);
});

test('an unchanged form is not written', async () => {
  await autosaver.flushChanges();

  expect(writeDraft).not.toHaveBeenCalled();
});

test('a failed write is retried by the next flush', async () => {
  writeDraft.mockResolvedValueOnce(false);
  autosaver.recordChange();

  expect([await autosaver.flushChanges(), await autosaver.flushChanges()]).toEqual([false, true]);
  expect(writeDraft).toHaveBeenCalledTimes(2);
});

test('nothing is written during or after a successful save', async () => {
  autosaver.recordChange();

  await autosaver.finishDraft(async () => {
    autosaver.recordChange();
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);
    return { data: 1 };
  });
  autosaver.recordChange();
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);

  expect(writeDraft).not.toHaveBeenCalled();
});

test('a pending change is written after a failed save', async () => {
  autosaver.recordChange();

  await autosaver.finishDraft(async () => ({ error: {} }));

  expect(writeDraft).toHaveBeenCalledTimes(1);
});

test('a flush reports the failure of a write that is still running', async () => {
  writeDraft.mockResolvedValueOnce(false);
  autosaver.recordChange();
  jest.advanceTimersByTime(AUTOSAVE_DELAY_MS);

  expect(await autosaver.flushChanges()).toBe(false);
});
