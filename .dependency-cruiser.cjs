const tests = '\\.(test|spec)\\.tsx?$';

module.exports = {
  forbidden: [
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    {
      name: 'core-stands-alone',
      severity: 'error',
      from: { path: '^core/' },
      to: { path: '^(app|server)/' },
    },
    {
      name: 'core-does-no-io',
      severity: 'error',
      from: { path: '^core/', pathNot: tests },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'app-never-imports-server',
      severity: 'error',
      from: { path: '^app/', pathNot: tests },
      to: { path: '^server/' },
    },
    {
      name: 'lower-layers-know-no-feature',
      severity: 'error',
      from: { path: '^(app|server)/src/(platform|services|ui)/', pathNot: tests },
      to: { path: '^(app|server)/src/(features|wiring|cli|app)/' },
    },
    {
      name: 'platform-is-the-lowest-layer',
      severity: 'error',
      from: { path: '^(app|server)/src/platform/', pathNot: tests },
      to: { path: '^(app|server)/src/(services|ui)/' },
    },
    {
      name: 'features-know-no-wiring',
      severity: 'error',
      from: { path: '^(app|server)/src/features/', pathNot: tests },
      to: { path: '^(app|server)/src/(wiring|cli|app)/' },
    },
    {
      name: 'features-meet-through-their-index',
      comment:
        'A part with its own index, or a tables file, may be imported without the rest of its feature.',
      severity: 'error',
      from: { path: '^((?:app|server)/src/features)/([^/]+)/', pathNot: tests },
      to: { path: '^$1/[^/]+/', pathNot: ['^$1/$2/', '/(index|tables)\\.ts$'] },
    },
  ],
  options: {
    exclude: 'node_modules|/dist/',
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'app/tsconfig.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
