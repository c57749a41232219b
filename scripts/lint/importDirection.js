const APP = 'apps/daysheaf';
const WORKSPACE_NAMES = 'app config core dev dev-functions formats functions services store ui';

const REACT = '^(react|react-dom|react-redux)(/|$)';
const REACT_NATIVE = '^@?(react-native|expo)';
const REDUX = '^(@reduxjs/|redux|react-redux)';
const FIREBASE = '^@?firebase';
const NAVIGATION = '^@react-navigation/';
const DEVELOPMENT_DIRECTORIES = '^(\\.\\./)+(dev|e2e|bench|test)/|/testSupport/';

function restrictImports(files, allowedWorkspaces, forbiddenPatterns) {
  const forbiddenWorkspaces = WORKSPACE_NAMES.split(' ').filter(
    (name) => !allowedWorkspaces.includes(name),
  );
  const patterns = [
    `^@daysheaf/(${forbiddenWorkspaces.join('|')})(/|$)`,
    DEVELOPMENT_DIRECTORIES,
    ...forbiddenPatterns,
  ];
  return { files, rules: { 'daysheaf/import-direction': ['error', ...patterns] } };
}

// Unlike `no-restricted-imports`, this rule also checks `import()`.
const importDirectionRule = {
  meta: { schema: { type: 'array', items: { type: 'string' } } },
  create(context) {
    const patterns = context.options.map((source) => new RegExp(source));
    return {
      'ImportDeclaration, ImportExpression, ExportAllDeclaration, ExportNamedDeclaration'(node) {
        const specifier = node.source?.value;
        if (!specifier || !patterns.some((pattern) => pattern.test(specifier))) return;
        const message = `This directory may not import '${specifier}'. See docs/architecture.md.`;
        context.report({ node, message });
      },
    };
  },
};

const PURE_PATTERNS = [REACT, REACT_NATIVE, REDUX, FIREBASE];
const SCREEN_WORKSPACES = ['ui', 'store', 'core', 'config'];

/** ESLint configurations that keep imports pointing one way. Later entries override earlier ones. */
export const IMPORT_DIRECTION_CONFIGS = [
  { plugins: { daysheaf: { rules: { 'import-direction': importDirectionRule } } } },
  {
    files: ['{apps,packages,functions}/**/*.js'],
    rules: { 'import/no-relative-packages': 'error' },
  },
  restrictImports(['packages/config/**/*.js'], [], PURE_PATTERNS),
  restrictImports(['packages/core/**/*.js'], ['config'], PURE_PATTERNS),
  restrictImports(['packages/formats/**/*.js'], ['core', 'config'], PURE_PATTERNS),
  restrictImports(
    ['packages/store/**/*.js'],
    ['core', 'formats', 'config'],
    [REACT, REACT_NATIVE, FIREBASE],
  ),
  restrictImports(['packages/services/**/*.js'], ['core', 'config'], [REDUX, NAVIGATION]),
  restrictImports(['packages/ui/**/*.js'], ['core', 'config'], [REDUX, FIREBASE, NAVIGATION]),
  restrictImports([`${APP}/src/**/*.js`], SCREEN_WORKSPACES, [FIREBASE]),
  restrictImports([`${APP}/src/context/**/*.js`], SCREEN_WORKSPACES, [FIREBASE, '^\\.\\./']),
  restrictImports([`${APP}/src/shared/**/*.js`], SCREEN_WORKSPACES, [
    FIREBASE,
    '^\\.\\./(?!context/)',
  ]),
  restrictImports([`${APP}/src/screens/**/*.js`], SCREEN_WORKSPACES, [
    FIREBASE,
    '^\\.\\./(?!\\.\\./(context|shared)/)',
  ]),
  restrictImports([`${APP}/src/screens/*/*/*.js`], SCREEN_WORKSPACES, [
    FIREBASE,
    '^\\.\\./\\.\\./(?!\\.\\./(context|shared)/)',
  ]),
  restrictImports([`${APP}/index.js`], ['services'], [FIREBASE, '/screens/']),
  restrictImports(['functions/**/*.js'], ['core', 'formats', 'config'], [REACT, REACT_NATIVE]),
  restrictImports(['scripts/**/*.js'], ['core', 'config', 'functions'], []),
];
