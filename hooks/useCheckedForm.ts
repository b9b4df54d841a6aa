import { check, type FieldErrors } from '@goodround/contract';
import { evaluate, getBy, useForm, useStore, type DeepKeys, type DeepValue } from '@tanstack/react-form';
import type Joi from 'joi';
import { useEffect, useEffectEvent, useState } from 'react';
import { ApiError, messageOf } from '@/api/apiError';
import { refreshQueries } from '@/api/queryCache';

/** `title`, or `roles[0].title`. */
export type FieldName<Values> = DeepKeys<Values>;

export interface Form<Values> {
  values: Values;
  get: (name: FieldName<Values>) => unknown;
  set: <Name extends FieldName<Values>>(name: Name, value: DeepValue<Values, Name>) => void;
  /** The fault in that field, or in any part of it. */
  errorOf: (name: FieldName<Values>) => string | undefined;
  /** A failure that belongs to no field. */
  error: string | undefined;
  firstFieldError: string | undefined;
  /** Whether leaving would lose something typed. */
  dirty: boolean;
  busy: boolean;
  submit: () => void;
}

export interface FormOptions<Values, Input, Result> {
  defaults: Values;
  schema: Joi.Schema<Input>;
  /** Reshapes the values for the schema, where the two differ. */
  toInput?: (values: Values) => unknown;
  /** Names the field that shows a fault of the schema's or the server's, where the two differ. */
  fieldOf?: (path: string) => string;
  save: (input: Input) => Promise<Result>;
  onDone?: (result: Result) => void;
}

const toPath = (name: string): string => name.replace(/\[(\d+)\]/g, '.$1');

/** A form checked by the contract's own schemas. Faults show from the first submit, and clear as they are mended. */
export function useCheckedForm<Values, Input, Result>(
  options: FormOptions<Values, Input, Result>,
): Form<Values> {
  const { defaults, schema, toInput = (values) => values, fieldOf = (path) => path, save, onDone } = options;
  const [showsFaults, setShowsFaults] = useState(false);
  const [failed, setFailed] = useState<{ values: Values; cause: unknown }>();
  const [saved, setSaved] = useState<{ values: Values; result: Result }>();

  const form = useForm({
    defaultValues: defaults,
    async onSubmit({ value: values }) {
      const checked = check(schema, toInput(values));
      setShowsFaults(Boolean(checked.fields));
      setFailed(undefined);
      if (checked.fields) return;
      try {
        setSaved({ values, result: await save(checked.value) });
      } catch (cause) {
        setFailed({ values, cause });
      }
      void refreshQueries();
    },
  });
  const values = useStore(form.store, (state) => state.values);
  const busy = useStore(form.store, (state) => state.isSubmitting);

  // After the render in which the form stops being dirty, so that leaving then asks no question.
  const finish = useEffectEvent((result: Result) => onDone?.(result));
  useEffect(() => {
    if (saved) finish(saved.result);
  }, [saved]);

  const byField = (faults: FieldErrors = {}): [string, string][] =>
    Object.entries(faults).map(([path, message]) => [toPath(fieldOf(path)), message]);
  const refused = byField(failed?.cause instanceof ApiError ? failed.cause.fields : {});
  const faults = [
    ...byField(showsFaults ? check(schema, toInput(values)).fields : {}),
    ...refused.filter(([path]) => evaluate(getBy(values, path), getBy(failed?.values, path))),
  ];
  const hasField = ([path]: [string, string]): boolean => getBy(values, path) !== undefined;

  return {
    values,
    get: (name) => getBy(values, name),
    set: (name, value) => form.setFieldValue(name, () => value),
    errorOf: (name) => faults.find(([path]) => `${path}.`.startsWith(`${toPath(name)}.`))?.[1],
    error:
      failed && refused.length === 0
        ? messageOf(failed.cause)
        : faults.find((fault) => !hasField(fault))?.[1],
    firstFieldError: faults.find(hasField)?.[1],
    dirty: !evaluate(values, saved?.values ?? defaults),
    busy,
    submit() {
      if (!form.state.isSubmitting) void form.handleSubmit();
    },
  };
}
