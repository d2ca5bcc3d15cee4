import fc from 'fast-check';
import { z } from 'zod';

/** None of these is a URL, so no setting made from them can send the server anywhere. */
const ODD_TEXT = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  'x\udc00',
  '\u202e\u200b',
  '👩‍👩‍👧',
  'İ',
  'ﷺ',
  '%',
  '_',
  '\\',
  "'",
  '"',
  '*)(',
  '-1',
  '1e999',
  'null',
  '__proto__',
  '=1+1',
  '\r\n',
  'ana',
  'UTC',
  'Pacific/Apia',
  '09:00',
  'x'.repeat(5000),
];
const ODD_NUMBERS = [0, -1, 1, 2, 0.5, 2 ** 31, 2 ** 53 - 1, -(2 ** 53 - 1), 1e300];
const BY_FORMAT = {
  date: ['2027-01-31', '2028-02-29', '0000-01-01', '9999-12-31'],
  'date-time': [
    '2027-03-28T01:30:00Z',
    '2020-01-01T00:00:00Z',
    '0000-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59-23:59',
  ],
};

const nested = (depth) => JSON.parse(`${'{"a":['.repeat(depth)}${']}'.repeat(depth)}`);

export const junk = fc.oneof(
  fc.constantFrom(null, true, [], {}, [[]], nested(1000), ...ODD_TEXT, ...ODD_NUMBERS),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Input that mostly fits the schema, so that it reaches the handler, with odd values wherever they are allowed. */
export function nearlyValid(schema, idsFor) {
  const root = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });

  function fitting(node, name) {
    const choices = node.anyOf ?? node.oneOf;
    if (choices) return fc.oneof(...choices.map((choice) => fitting(choice, name)));
    if (node.enum || 'const' in node) return fc.constantFrom(...(node.enum ?? [node.const]));
    switch (node.type) {
      case 'object': {
        if (!node.properties)
          return fc.dictionary(
            fc.constantFrom(...(node.propertyNames?.enum ?? ['a', '__proto__', '\0'])),
            sometimesJunk(node.additionalProperties ?? {}, name),
            { maxKeys: 3 },
          );
        const fields = Object.entries(node.properties).map(([key, field]) => [key, sometimesJunk(field, key)]);
        return fc.record(Object.fromEntries(fields), { requiredKeys: node.required ?? [] });
      }
      case 'array':
        return fc.array(sometimesJunk(node.items ?? {}, name), {
          minLength: node.minItems ?? 0,
          maxLength: (node.minItems ?? 0) + 2,
        });
      case 'string':
        if (node.format === 'uuid') return fc.constantFrom(...idsFor(name));
        if (/email/i.test(name))
          return fc.constantFrom('ana.ribeiro@northwind.example', 'new@example.test', 'İ@example.test');
        return BY_FORMAT[node.format]
          ? fc.constantFrom(...BY_FORMAT[node.format])
          : fc.oneof(fc.constant('Plain words'), fc.constantFrom(...ODD_TEXT));
      case 'number':
      case 'integer':
        return fc.constantFrom(
          node.minimum ?? 1,
          ...ODD_NUMBERS.filter((it) => it >= (node.minimum ?? -Infinity) && it <= (node.maximum ?? Infinity)),
        );
      case 'boolean':
        return fc.boolean();
      case 'null':
        return fc.constant(null);
      default:
        return junk;
    }
  }
  const sometimesJunk = (node, name) =>
    fc.oneof({ weight: 30, arbitrary: fitting(node, name) }, { weight: 1, arbitrary: junk });

  return fitting(root, '');
}
