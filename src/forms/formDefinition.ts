import type { AnySchema } from 'yup';

/** Maps between a `Model` of stored values and the `Values` that a form's fields edit. */
export interface FormDefinition<Model, Values> {
  createValues(model: Model): Values;
  schema: AnySchema;
  /** `values` have passed `schema`. */
  readValues(values: Values): Model;
}
