/** Why a field was refused. The app translates the code and shows it at the field. */
export interface FieldProblem {
  code: string;
  /** The bound that was crossed, for `too_small`, `too_big`, `too_short` and `too_long`. */
  limit?: number;
}

/** The body of every refusal. `fields` is keyed by the path of the field, such as `items.0.label`. */
export interface ErrorBody {
  error: { code: string; message: string; fields?: Record<string, FieldProblem> } & Record<string, unknown>;
}
