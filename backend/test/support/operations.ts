import fc from 'fast-check';

const asObject = (parameters) => ({
  type: 'object',
  properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
  required: parameters.filter(({ required }) => required).map(({ name }) => name),
});

/** Every operation of the served OpenAPI document, under the name that the test client takes. */
export async function operationsOf(client) {
  const { paths } = await client.call('GET /openapi.json');
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { parameters = [], requestBody, 'x-access': access }]) => ({
      name: `${method.toUpperCase()} ${path.replace('/api', '').replace(/{(\w+)}/g, ':$1')}`,
      access,
      params: asObject(parameters.filter((parameter) => parameter.in === 'path')),
      query: asObject(parameters.filter((parameter) => parameter.in === 'query')),
      body: Object.values(requestBody?.content ?? {})[0]?.schema,
      isUpload: 'multipart/form-data' in (requestBody?.content ?? {}),
    })),
  );
}

function strings({ format, maxLength = 20 }, field, { idsFor, now }) {
  const instants = fc
    .integer({ min: -72, max: 24 })
    .map((hours) => new Date(Date.parse(now) + hours * 3_600_000).toISOString());
  if (format === 'uuid') return idsFor(field);
  if (format === 'date-time') return instants;
  if (format === 'date') return instants.map((instant) => instant.slice(0, 10));
  if (format === 'email') return fc.uuid().map((name) => `${name}@example.com`);
  const special = { pin: '0070', timezone: 'Europe/Lisbon', archived: 'true', dryRun: 'true' }[field];
  return special
    ? fc.constant(special)
    : fc.string({ minLength: 1, maxLength: Math.min(maxLength, 20), unit: 'grapheme' });
}

function numbers({ minimum = 1, maximum = 1000 }) {
  const small = fc.integer({
    min: Math.ceil(minimum),
    max: Math.floor(Math.min(maximum, Math.max(minimum, 0) + 30)),
  });
  return fc.oneof(small, small, fc.constantFrom(minimum, maximum));
}

function values(schema, field, known) {
  const choices =
    schema.anyOf ??
    schema.oneOf ??
    (Array.isArray(schema.type) && schema.type.map((type) => ({ ...schema, type })));
  if (choices) return fc.oneof(...choices.map((choice) => values(choice, field, known)));
  if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).filter(([name]) => name !== 'file');
      const model = Object.fromEntries(
        fields.map(([name, property]) => [name, values(property, name, known)]),
      );
      return fc.record(model, {
        requiredKeys: (schema.required ?? []).filter((name) => name in model),
        noNullPrototype: true,
      });
    }
    case 'array':
      return fc.array(values(schema.items, field, known), { minLength: schema.minItems ?? 0, maxLength: 3 });
    case 'string':
      return strings(schema, field, known);
    case 'integer':
    case 'number':
      return numbers(schema);
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}

const FILES = [
  { name: 'items.csv', type: 'text/csv', content: 'Name;Menge;Einheit\nMehl;13,75;kg\n' },
  { name: 'note.pdf', type: 'application/pdf', content: '%PDF-1.4\n%%EOF\n' },
];

/** The ids of the tables that a field or an address seems to name: `members` for `memberId`. */
function likelyIds(tables, hint) {
  const filled = Object.entries(tables).filter(([, rows]) => rows[0]?.id);
  const named = filled.filter(([name]) =>
    name.split('_').some((word) => hint.toLowerCase().includes(word.replace(/(ie|e)?s$/, ''))),
  );
  return fc.oneof(
    ...(named.length > 0 ? named : filled).map(([, rows]) =>
      fc.nat(rows.length - 1).map((index) => rows[index].id),
    ),
  );
}

/** Input that fits the operation's schemas, with times around `now` and the ids of rows in `tables`. */
export function inputsFor(operation, tables, now) {
  const known = { now, idsFor: (field) => likelyIds(tables, /^ids?$/.test(field) ? operation.name : field) };
  return fc.record({
    params: values(operation.params, '', known),
    query: values(operation.query, '', known),
    ...(operation.body && { body: values(operation.body, '', known) }),
    ...(operation.isUpload && { file: fc.constantFrom(...FILES) }),
  });
}
