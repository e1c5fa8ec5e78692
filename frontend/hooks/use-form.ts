import type { EndpointName, SentBody } from '@shift/domain/api/catalogue';
import { useEffect, useRef, useState } from 'react';
import {
  useForm as useFields,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { ApiError, toApiError } from '@/services/api/api-error';
import { errorText, problemText } from '@/services/error-text';

/** A body whose required fields may still be empty. The endpoint's rules find them. */
type Draft<Body> = { [Field in keyof Body]: Body[Field] | null };

export interface FormOptions<Values extends FieldValues, Body> {
  initial: Values;
  /** Left out, the values are the body. Throw `refuse(…)` for a rule that the schema does not hold. */
  toBody?: (values: Values) => Draft<Body>;
  /** Where to show the problem of a body field that the form calls otherwise. */
  fieldOf?: Record<string, Path<NoInfer<Values>>>;
  /** What it throws is shown at the field that it names, or else above the buttons. */
  onSubmit: (body: Body, values: Values) => unknown;
}

export interface Form<Values extends FieldValues> extends UseFormReturn<Values> {
  submit(): Promise<void>;
  isSubmitting: boolean;
  /** Something was typed that leaving would lose. */
  hasUnsaved: boolean;
  /** Unlike `isSubmitting`, this is already true inside `onSubmit`. */
  isSaving(): boolean;
  /** A failure that belongs to no field. */
  error: string | undefined;
  /** The names of the fields on screen. */
  shownFields: Set<string>;
}

/** A refusal like the server's, shown as `errors.<code>` at the field. */
export function refuse(field: string, code: string, details?: Record<string, unknown>): ApiError {
  return new ApiError({ status: 422, code, details, fields: { [field]: { code } } });
}

// If the rules cannot be loaded, the server still checks the input.
const loadRules = (): Promise<typeof import('@/services/input-rules') | undefined> =>
  import('@/services/input-rules').catch(() => undefined);

/** A form whose rules are those of the endpoint's body, so that each is declared once for form and server. */
export function useForm<Name extends EndpointName, Values extends FieldValues>(
  endpoint: Name,
  { initial, toBody, fieldOf = {}, onSubmit }: FormOptions<Values, SentBody<Name>>,
): Form<Values> {
  const fields = useFields<Values>({ defaultValues: initial as DefaultValues<Values> });
  const { isDirty, isSubmitting, errors } = fields.formState;
  const [shownFields] = useState(() => new Set<string>());
  const isSaving = useRef(false);
  useEffect(() => void loadRules(), []);

  function show(error: ApiError): void {
    const problems = Object.entries(error.fields)
      .map(([name, problem]) => ({ name: fieldOf[name] ?? (name as Path<Values>), problem }))
      .filter(({ name }) => shownFields.has(name));
    problems.forEach(({ name, problem }, index) =>
      fields.setError(name, { message: problemText(problem, error.details) }, { shouldFocus: index === 0 }),
    );
    if (problems.length === 0) fields.setError('root', { message: errorText(error) });
  }

  async function save(values: Values): Promise<void> {
    if (isSaving.current) return;
    isSaving.current = true;
    try {
      const body = toBody ? toBody(values) : values;
      const problems = (await loadRules())?.problemsIn(endpoint, body) ?? {};
      if (Object.keys(problems).length > 0)
        throw new ApiError({ status: 400, code: 'invalid_input', fields: problems });
      await onSubmit(body as SentBody<Name>, values);
      fields.reset(fields.getValues(), { keepValues: true });
    } catch (thrown) {
      if (!(thrown instanceof ApiError)) console.error(thrown);
      show(toApiError(thrown));
    } finally {
      isSaving.current = false;
    }
  }

  return {
    ...fields,
    submit: () => fields.handleSubmit(save)(),
    isSubmitting,
    hasUnsaved: isDirty,
    isSaving: () => isSaving.current,
    error: errors.root?.message,
    shownFields,
  };
}

/** The form as a group of fields sees it, which knows only its own part of the values. */
export function narrow<Part extends FieldValues, Values extends Part>(form: Form<Values>): Form<Part> {
  return form as unknown as Form<Part>;
}
