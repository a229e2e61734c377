import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { reasonFor } from '../../../api/http/errors';
import { clearDraft, readDraft, writeDraft } from '../../../store/drafts';
import { enqueue } from '../../../store/queue/enqueue';
import { currentUser } from '../../../store/session';
import { useClosingSignal } from './closing';
import { awaitBatch } from './useWrite';

/** Only what the user changed, so that a form or its draft cannot undo a colleague's edit. */
const changesIn = (values, defaults) =>
  Object.entries(values).filter(
    ([name, value]) =>
      !/password/i.test(name) &&
      JSON.stringify(value ?? '') !== JSON.stringify(defaults[name] ?? ''),
  );

function showRefusal(form, refusal) {
  const own = Object.entries(refusal.fields ?? {}).filter(
    ([name]) => form.getValues(name) !== undefined,
  );
  own.forEach(([name, sentence], index) =>
    form.setError(name, { message: sentence }, { shouldFocus: index === 0 }),
  );
  if (!own.length) {
    form.setError('root', { message: reasonFor(refusal) });
  }
}

/**
 * Gives FormPage its props. `save(values, write, changed)` stores the form,
 * usually by `write(writes, done)`, and its result goes to `onSaved`; `changed`
 * has only the values that the user touched. A refusal is shown at its field.
 * With a `draft` name, what was typed outlives the app.
 */
export function useSavingForm({ schema, draft, save, onSaved, ...start }) {
  const [defaults] = useState(start.defaults);
  const [owner] = useState(() => currentUser()?.id);
  const [restored, setRestored] = useState(() => draft && readDraft(draft));
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { ...defaults, ...restored },
  });
  const signal = useClosingSignal();
  const saving = useRef(false);

  // An answer can come after a sign-out, when the drafts are someone else's.
  const ownsDraft = () => Boolean(draft) && owner === currentUser()?.id;

  function keepDraft() {
    const changes = changesIn(form.getValues(), defaults);
    const keeping = changes.length
      ? writeDraft(draft, Object.fromEntries(changes))
      : clearDraft(draft);
    // On a full phone the form still holds it all, and saving says what is wrong.
    keeping.catch(() => {});
  }
  const onTyped = useEffectEvent(
    () => ownsDraft() && !saving.current && keepDraft(),
  );
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: onTyped }),
    [form],
  );

  function startOver() {
    form.reset(defaults);
    setRestored(undefined);
    if (ownsDraft()) {
      clearDraft(draft);
    }
  }

  const write = async (writes, done) =>
    awaitBatch(await enqueue(writes, draft), done, signal);

  async function onSubmit(values) {
    if (saving.current) {
      return;
    }
    saving.current = true;
    try {
      const changed = Object.fromEntries(
        changesIn(form.getValues(), defaults).map(([name]) => [
          name,
          values[name],
        ]),
      );
      const result = await save(values, write, changed);
      startOver();
      if (!signal.aborted) {
        await onSaved?.(result, values);
      }
    } catch (refusal) {
      showRefusal(form, refusal);
      if (ownsDraft()) {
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
