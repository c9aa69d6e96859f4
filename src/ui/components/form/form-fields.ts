/** The state of a form, or of a nested part of one, as its field components see it. */
export type FormFields<Values> = {
  values: Values;
  setValues: (changes: Partial<Values>) => void;
  /** `path` is dot-separated and relative to `values`, such as "schedules.0.dose". */
  getError: (path: string) => string | undefined;
};

type FieldBinding<Value> = { value: Value; error?: string; onChange: (value: Value) => void };

/** Returns the props that connect a field component to `values[name]`. */
export function bindField<Values, Name extends keyof Values & string>(
  { values, setValues, getError }: FormFields<Values>,
  name: Name,
): FieldBinding<Values[Name]> {
  function setValue(value: Values[Name]): void {
    const changes: Partial<Values> = {};
    changes[name] = value;
    setValues(changes);
  }
  return { value: values[name], error: getError(name), onChange: setValue };
}

/** Returns the fields of the nested object `values`, which is at `path` in `parent`. */
export function selectFields<Values>(
  parent: Pick<FormFields<unknown>, 'getError'>,
  path: string,
  values: Values,
  onChange: (values: Values) => void,
): FormFields<Values> {
  return {
    values,
    setValues: (changes) => onChange({ ...values, ...changes }),
    getError: (nestedPath) => parent.getError(`${path}.${nestedPath}`),
  };
}
