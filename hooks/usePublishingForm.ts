import { useRef, useState } from 'react';
import { useCheckedForm, type Form, type FormOptions } from './useCheckedForm';
import { useIdempotencyKey } from './useIdempotencyKey';

export interface PublishingForm<Values> extends Form<Values> {
  publish: () => void;
  /** Says why a part of the form is not ready to be saved, or with no reason that it now is. */
  hold: (part: string, reason: string | undefined) => void;
}

interface Options<Values, Input> extends Omit<FormOptions<Values, Input, string>, 'save'> {
  id: string | undefined;
  save: (id: string | undefined, input: Input, idempotencyKey: string) => Promise<{ id: string }>;
  publish: (id: string) => Promise<unknown>;
}

/** A form for something that is saved as a draft and then published. `onDone` is given its id. */
export function usePublishingForm<Values, Input>({
  id,
  save,
  publish,
  ...options
}: Options<Values, Input>): PublishingForm<Values> {
  // Publishing can be refused after the draft is made, and the next try must not make another.
  const savedId = useRef(id);
  const wantsPublishing = useRef(false);
  const sendOnce = useIdempotencyKey();
  const [holds, setHolds] = useState<Record<string, string | undefined>>({});
  const [wasHeld, setWasHeld] = useState(false);
  const heldFor = Object.values(holds).find(Boolean);
  const form = useCheckedForm({
    ...options,
    async save(input) {
      const saved = await sendOnce(input, (key) => save(savedId.current, input, key));
      savedId.current = saved.id;
      if (wantsPublishing.current) await publish(saved.id);
      return saved.id;
    },
  });

  function submit(andPublish: boolean): void {
    wantsPublishing.current = andPublish;
    setWasHeld(Boolean(heldFor));
    if (!heldFor) form.submit();
  }

  return {
    ...form,
    error: (wasHeld && heldFor) || form.error,
    dirty: form.dirty || Boolean(heldFor),
    submit: () => submit(false),
    publish: () => submit(true),
    hold: (part, reason) => setHolds((all) => ({ ...all, [part]: reason })),
  };
}
