const TEST_PATH = '^[^/]+/test/'

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'core-imports-no-workspace',
      severity: 'error',
      from: { path: '^core/src/' },
      to: { path: '^(mobile|server)/|node_modules/(react|expo)' },
    },
    {
      name: 'core-has-no-io',
      severity: 'error',
      from: { path: '^core/src/' },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'mobile-and-server-are-independent',
      severity: 'error',
      from: { path: '^(mobile|server)/' },
      to: { path: '^(mobile|server)/', pathNot: '^$1/' },
    },
    {
      name: 'production-imports-no-tooling',
      severity: 'error',
      from: { path: '^(core|mobile|server)/', pathNot: TEST_PATH },
      to: { path: `^(dev|e2e|bench)/|${TEST_PATH}`, pathNot: '^node_modules/' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^[^/]+/(dist|\\.expo|\\.state|test-results)/' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
}
