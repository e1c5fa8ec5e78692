/** JSON that is written already, and can go into an answer as it is. */
export class JsonText<Value> {
  constructor(readonly text: string) {}

  parse(): Value {
    return JSON.parse(this.text) as Value;
  }
}

type Unwrapped<Fields> = {
  [Key in keyof Fields]: Fields[Key] extends JsonText<infer Value> ? Value : Fields[Key];
};

export function jsonArray<Value>(values: JsonText<Value>[]): JsonText<Value[]> {
  return new JsonText(`[${values.map(({ text }) => text).join()}]`);
}

export function jsonObject<Fields extends Record<string, JsonText<unknown> | string | number | boolean>>(
  fields: Fields,
): JsonText<Unwrapped<Fields>> {
  const pairs = Object.entries(fields).map(
    ([key, value]) =>
      `${JSON.stringify(key)}:${value instanceof JsonText ? value.text : JSON.stringify(value)}`,
  );
  return new JsonText(`{${pairs.join()}}`);
}
