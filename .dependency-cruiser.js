const TESTS = '\\.test\\.';
const PAGE = '^src/components/typeset/page/';

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid(
      'no-cycles',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    ),
    forbid(
      'the-app-needs-no-tooling',
      { path: '^(src/|App|index)' },
      { path: '^(dev|test|scripts)/' },
    ),
    forbid(
      'rules-are-pure',
      { path: '^src/rules/' },
      {
        pathNot:
          '^src/(rules|types)/|node_modules/(date-fns|fraction.js|pure-rand)/',
      },
    ),
    forbid(
      'data-flows-one-way',
      { path: '^src/(store|catalogue|services|config|types)/' },
      { path: '^src/(components|hooks|navigation)/' },
    ),
    forbid(
      'only-the-store-saves',
      { path: '^src/(?!store/)' },
      { path: '^src/store/storage/' },
    ),
    forbid(
      'services-are-handed-in',
      { path: '^src/(?!services/)' },
      { path: '^src/services/(?!types)|^src/catalogue/bundled' },
    ),
    forbid(
      'the-page-runs-only-in-the-webview',
      { path: '^src/', pathNot: PAGE },
      { path: PAGE },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules|^assets/' },
    exclude: { path: TESTS },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
