import { useRef } from 'react';
import { useCheckedForm, type Form, type FormOptions } from './useCheckedForm';

export interface PublishingForm<Values> extends Form<Values> {
  publish: () => void;
}

interface Options<Values, Input> extends Omit<FormOptions<Values, Input, string>, 'save'> {
  id: string | undefined;
  save: (id: string | undefined, input: Input) => Promise<{ id: string }>;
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
  const form = useCheckedForm({
    ...options,
    async save(input) {
      const saved = await save(savedId.current, input);
      savedId.current = saved.id;
      if (wantsPublishing.current) await publish(saved.id);
      return saved.id;
    },
  });

  function submit(andPublish: boolean): void {
    wantsPublishing.current = andPublish;
    form.submit();
  }
  return { ...form, submit: () => submit(false), publish: () => submit(true) };
}
