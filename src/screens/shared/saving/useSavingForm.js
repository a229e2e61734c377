import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { clearDraft, readDraft, writeDraft } from '../../../store/drafts';
import { enqueue } from '../../../store/queue/enqueue';
import { useClosingSignal } from './closing';
import { awaitBatch } from './useWrite';

const NEEDS_SERVER =
  'No connection. This needs the server, so try again when the phone is back online.';

/** Only what the user changed, so an old draft cannot undo a colleague's edit. */
const changesIn = (values, defaults) =>
  Object.entries(values).filter(
    ([name, value]) =>
      !/password/i.test(name) &&
      JSON.stringify(value ?? '') !== JSON.stringify(defaults[name] ?? ''),
  );

function showRefusal(form, { message, fields = {}, unreachable }) {
  const own = Object.entries(fields).filter(
    ([name]) => form.getValues(name) !== undefined,
  );
  own.forEach(([name, sentence], index) =>
    form.setError(name, { message: sentence }, { shouldFocus: index === 0 }),
  );
  if (!own.length) {
    form.setError('root', { message: unreachable ? NEEDS_SERVER : message });
  }
}

/**
 * Gives FormPage its props. `save(values, write)` stores the form, usually by
 * `write(writes, done)`, and its result goes to `onSaved`. A refusal is shown
 * at its field. With a `draft` name, what was typed outlives the app.
 */
export function useSavingForm({ schema, defaults, draft, save, onSaved }) {
  const [restored, setRestored] = useState(() => draft && readDraft(draft));
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { ...defaults, ...restored },
  });
  const signal = useClosingSignal();
  const saving = useRef(false);

  function keepDraft() {
    const changes = changesIn(form.getValues(), defaults);
    const keeping = changes.length
      ? writeDraft(draft, Object.fromEntries(changes))
      : clearDraft(draft);
    // On a full phone the form still holds it all, and saving says what is wrong.
    keeping.catch(() => {});
  }
  const onTyped = useEffectEvent(() => draft && !saving.current && keepDraft());
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: onTyped }),
    [form],
  );

  function startOver() {
    form.reset(defaults);
    setRestored(undefined);
    clearDraft(draft);
  }

  async function write(writes, done) {
    const batch = await enqueue(writes);
    // The queue has it now; a draft left by a kill would be saved twice.
    await clearDraft(draft);
    return awaitBatch(batch, done, signal);
  }

  async function onSubmit(values) {
    if (saving.current) {
      return;
    }
    saving.current = true;
    try {
      const result = await save(values, write);
      startOver();
      if (!signal.aborted) {
        await onSaved?.(result, values);
      }
    } catch (refusal) {
      showRefusal(form, refusal);
      if (draft) {
        keepDraft();
      }
    } finally {
      saving.current = false;
    }
  }

  return {
    form,
    onSubmit,
    keepsDraft: Boolean(draft),
    onStartOver: restored ? startOver : undefined,
  };
}
