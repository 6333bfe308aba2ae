import path from 'node:path';

const ROOT = path.resolve(import.meta.dirname, '../..');

/** The other packages that each one may import. */
const PACKAGES = {
  domain: [],
  mobile: ['domain'],
  server: ['domain'],
  web: ['domain'],
  scripts: ['domain', 'server', 'e2e'],
  e2e: ['domain', 'mobile', 'server', 'web', 'scripts'],
  bench: ['domain', 'mobile', 'server', 'web', 'scripts', 'e2e'],
};

/** The phone app's folders, top first. A file imports from its own row and those below. */
const PHONE_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['store'],
  ['services'],
  ['constants', 'types', 'utils'],
];

const partsOf = (file) => path.relative(ROOT, file).split(path.sep);
const layerOf = (folder) => PHONE_LAYERS.findIndex((layer) => layer.includes(folder));
const isEngine = (parts) => parts.slice(0, 3).join('/') === 'mobile/services/engine';

function targetOf(file, source) {
  if (source.startsWith('.')) return partsOf(path.resolve(path.dirname(file), source));
  return source.startsWith('@jobcard/') ? source.split('/').slice(1) : undefined;
}

function problemWith(file, to) {
  const from = partsOf(file);
  if (from[0] !== to[0]) {
    const forbidden = to[0] in PACKAGES && PACKAGES[from[0]]?.includes(to[0]) === false;
    return forbidden ? `${from[0]}/ may not import from ${to[0]}/.` : undefined;
  }
  if (from[0] !== 'mobile' || /\.test\.tsx?$/.test(file) || to[1] === 'assets') return undefined;
  if (layerOf(to[1]) < layerOf(from[1])) return `mobile/${from[1]}/ may not import from mobile/${to[1]}.`;
  if (isEngine(from) && to[1] === 'services' && !isEngine(to)) {
    return 'The engine takes the platform through its ports.';
  }
  return undefined;
}

export const oneWayImports = {
  meta: { type: 'problem', schema: [] },
  create(context) {
    const check = ({ source }) => {
      if (typeof source?.value !== 'string') return;
      const to = targetOf(context.filename, source.value);
      const message = to && problemWith(context.filename, to);
      if (message) context.report({ node: source, message });
    };
    return {
      ImportDeclaration: check,
      ImportExpression: check,
      ExportAllDeclaration: check,
      ExportNamedDeclaration: check,
    };
  },
};
