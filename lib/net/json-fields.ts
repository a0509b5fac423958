/** Reads the fields of one JSON object. Each reader throws, naming the field, unless it is as asked. */
interface JsonFields {
  /** False for a field that is null or left out. */
  has(name: string): boolean;
  number(name: string, min: number, max: number): number;
  text(name: string, isValid?: (text: string) => boolean): string;
  object(name: string): JsonFields;
  /** The first `max` of a list of at least `min` objects. */
  objects(name: string, min: number, max: number): JsonFields[];
}

export function jsonFields(json: unknown, path = 'reply'): JsonFields {
  function refuse(where: string): never {
    throw new Error(`${where} is missing or invalid.`);
  }
  if (typeof json !== 'object' || json === null) refuse(path);
  const fields = json as Record<string, unknown>;

  return {
    has: (name) => (fields[name] ?? null) !== null,
    number(name, min, max) {
      const value = fields[name];
      return typeof value === 'number' && value >= min && value <= max ? value : refuse(`${path}.${name}`);
    },
    text(name, isValid = () => true) {
      const value = fields[name];
      return typeof value === 'string' && isValid(value) ? value : refuse(`${path}.${name}`);
    },
    object: (name) => jsonFields(fields[name], `${path}.${name}`),
    objects(name, min, max) {
      const value = fields[name];
      if (!Array.isArray(value) || value.length < min) refuse(`${path}.${name}`);
      return value.slice(0, max).map((item, index) => jsonFields(item, `${path}.${name}[${index}]`));
    },
  };
}
