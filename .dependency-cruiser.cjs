const TEST_PATH = '^[^/]+/test/'

/** The layers of `mobile/`, highest first. A module imports only from its own layer or a later one. */
const MOBILE_LAYER_PATHS = [
  '^mobile/app/',
  '^mobile/components/(?!ui/|runtime/)',
  '^mobile/components/(ui|runtime)/',
  '^mobile/lib/runtime/',
  '^mobile/lib/(?!runtime/|services/)',
  '^mobile/(lib/services|db)/',
]

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'no-directory-cycles',
      severity: 'error',
      scope: 'folder',
      from: { path: '^(mobile/(adapters|components|db|lib)|(core|server)/src)' },
      to: { circular: true },
    },
    ...MOBILE_LAYER_PATHS.slice(1).map((path, index) => ({
      name: 'no-upward-imports',
      severity: 'error',
      from: { path },
      to: { path: [...MOBILE_LAYER_PATHS.slice(0, index + 1), '^mobile/adapters/'] },
    })),
    {
      name: 'features-import-no-react',
      severity: 'error',
      from: { path: '^mobile/lib/(?!services/)' },
      to: { path: '^node_modules/(@types/)?react(-native)?/' },
    },
    {
      name: 'coach-decisions-import-no-wording',
      severity: 'error',
      from: { path: '^core/src/coaching/(metrics|cues|rules|machine)/' },
      to: { path: '^core/src/coaching/(tips|output)/' },
    },
    {
      name: 'coach-rules-import-no-machine',
      severity: 'error',
      from: { path: '^core/src/coaching/(metrics|cues|rules)/' },
      to: { path: '^core/src/coaching/machine/' },
    },
    {
      name: 'server-imports-no-machine',
      severity: 'error',
      from: { path: '^server/' },
      to: { path: '^core/src/coaching/machine/', reachable: true },
    },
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
