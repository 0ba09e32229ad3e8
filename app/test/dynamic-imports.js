/** A Babel plugin. Metro carries out `import()` by itself, and Jest cannot. */
module.exports = ({ template }) => ({
  visitor: {
    'CallExpression|ImportExpression'(path) {
      const { callee, source, arguments: given } = path.node;
      if (source || callee.type === 'Import')
        path.replaceWith(
          template.expression.ast`Promise.resolve().then(() => require(${source ?? given[0]}))`,
        );
    },
  },
});
