/** The kit's props that a wearer reads or hears, and any named like them, such as `failureTitle`. */
const TEXT_NAME =
  /^(?!enterKeyHint)(aria-(label|valuetext)|alt|body|detail|error|eyebrow|footer|hint|label|message|placeholder|reason|subtitle|text|title|unit|\w+(Hint|Label|Message|Text|Title))$/;
const HAS_WORD = /\p{L}{2}/u;
const PRODUCT_NAME = 'Aligner Tracker';

/** The pieces of written-out text that an expression can come to. */
function textsIn(node) {
  switch (node?.type) {
    case 'JSXText':
    case 'Literal':
      return typeof node.value === 'string' ? [[node, node.value]] : [];
    case 'TemplateLiteral':
      return [[node, node.quasis.map(({ value }) => value.cooked).join(' ')], ...node.expressions.flatMap(textsIn)];
    case 'JSXExpressionContainer':
      return textsIn(node.expression);
    case 'ConditionalExpression':
      return [node.consequent, node.alternate].flatMap(textsIn);
    case 'LogicalExpression':
      return [node.left, node.right].flatMap(textsIn);
    case 'BinaryExpression':
      return node.operator === '+' ? [node.left, node.right].flatMap(textsIn) : [];
    default:
      return [];
  }
}

/** An ESLint rule: words on a screen go through `t`. */
module.exports = {
  meta: { type: 'problem', messages: { bare: 'A wearer reads this. Write it as a whole message in t(…).' } },
  create(context) {
    function refuse(expression) {
      for (const [node, text] of textsIn(expression))
        if (HAS_WORD.test(text.replace(PRODUCT_NAME, ''))) context.report({ node, messageId: 'bare' });
    }
    const refuseUnder = (name, value) => TEXT_NAME.test(name ?? '') && refuse(value);
    return {
      'JSXElement, JSXFragment': ({ children }) => children.forEach(refuse),
      JSXAttribute: ({ name, value }) => refuseUnder(name.name, value),
      Property: ({ key, value }) => refuseUnder(key.name ?? key.value, value),
      AssignmentPattern: ({ left, right }) => refuseUnder(left.name, right),
      'NewExpression[callee.name="Refusal"]': (node) => refuse(node.arguments[0]),
    };
  },
};
