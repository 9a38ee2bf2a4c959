export interface FaultNameProperties {
  catalog_name?: string;
  name?: string | null;
  fs_name?: string | null;
}

/** In this catalogue `fs_name` is the fault and `name` is one of its sections. */
const SECTIONED_CATALOG_NAME = 'GEM Faulted Earth';

const CONTROL_CHARACTERS = /\p{Cc}/gu;
const PLACEHOLDER = /^((F|BT)\d+|unnamed( faults?)?|\[rename\]|.* et al\..*)$/i;
/** Version tags and catalogue numbers of the source models, which are no part of a fault's name. */
const MODEL_TAGS = / (2011|CFM|rev|alt ?\d|\(alt ?\d\)|\(Class B\)|0\d\d[a-z]*)(?=$|[ )])/g;
const LOWER_CASE_WORDS = new Set(['de', 'del', 'y']);

/** Keys are whole words of the source after its control characters have been removed. */
const CORRECTIONS: Record<string, string> = {
  Caasgordas: 'Cañasgordas',
  Murr: 'Murrí',
  Suarez: 'Suárez',
  Garzn: 'Garzón',
  Tucur: 'Tucurá',
  Seccin: 'Sección',
  Seccion: 'Sección',
  Kilaeua: 'Kilauea',
  Faut: 'Fault',
  Thrus: 'Thrust',
};

function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function toTitleCase(name: string): string {
  return name
    .toLowerCase()
    .replace(/\p{L}+/gu, (word) =>
      LOWER_CASE_WORDS.has(word) ? word : capitalizeFirstLetter(word),
    );
}

function repairName(sourceName: string | null | undefined): string | null {
  let name = (sourceName ?? '')
    .replace(/[\s_]+/g, ' ')
    .replace(CONTROL_CHARACTERS, '')
    .replace(/\?/g, '')
    .replace(MODEL_TAGS, '')
    .replace(/(\S)\(/g, '$1 (')
    .trim();
  if (name === '' || PLACEHOLDER.test(name)) return null;
  if (name === name.toUpperCase()) name = toTitleCase(name);
  return name.replace(/\p{L}+/gu, (word) => CORRECTIONS[word] ?? word);
}

/** Either name may end in parentheses of its own; the result has a single pair. */
function joinSectionName(systemName: string, sectionName: string): string {
  const section = sectionName.replace(/ \((.*)\)$/, ', $1');
  return systemName.endsWith(')')
    ? `${systemName.slice(0, -1)}, ${section})`
    : `${systemName} (${section})`;
}

/** Returns the name to show for a trace of the GEM database, or null if it has none. */
export function getFaultName(properties: FaultNameProperties): string | null {
  const name = repairName(properties.name);
  const systemName = repairName(properties.fs_name);
  if (properties.catalog_name === SECTIONED_CATALOG_NAME && name && systemName) {
    return name === systemName ? name : joinSectionName(systemName, name);
  }
  return name ?? systemName;
}
