const { TypeFlags } = require('typescript');

/** The components that render their children inside React Native's `Text`. */
const TEXT_COMPONENT_NAMES = ['Text', 'Footnote'];

function listUnionMembers(type) {
  return type.isUnion() ? type.types : [type];
}

/** `ReactNode` includes strings, but it only forwards children that were checked at their source. */
function canRenderText(type) {
  const members = listUnionMembers(type);
  if (members.some(({ symbol }) => symbol?.name === 'ReactPortal')) return false;
  // React renders nothing for an empty string.
  return members.some(
    ({ flags, value }) => flags & (TypeFlags.StringLike | TypeFlags.NumberLike) && value !== '',
  );
}

/** A browser shows a string or a number anywhere. A phone reports an error for one outside `Text`. */
exports.noTextOutsideText = {
  meta: { messages: { outsideText: 'A string or number child must be inside <Text>.' } },
  create(context) {
    const { sourceCode } = context;

    function reportIfOutsideText(node) {
      const element = sourceCode.getAncestors(node).findLast(({ type }) => type === 'JSXElement');
      if (TEXT_COMPONENT_NAMES.includes(element?.openingElement.name.name)) return;
      context.report({ node, messageId: 'outsideText' });
    }

    return {
      JSXText(node) {
        const isIndentation = node.value.includes('\n') && node.value.trim() === '';
        if (!isIndentation) reportIfOutsideText(node);
      },
      ':matches(JSXElement, JSXFragment) > JSXExpressionContainer'({ expression }) {
        if (expression.type === 'JSXEmptyExpression') return;
        if (canRenderText(sourceCode.parserServices.getTypeAtLocation(expression)))
          reportIfOutsideText(expression);
      },
    };
  },
};
