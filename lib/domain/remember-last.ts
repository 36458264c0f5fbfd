/**
 * Makes a memory of one answer. It works the answer out again only when one of the inputs is not the very value that
 * it was last time. The store replaces a table whenever a record in it changes, so tables make good inputs.
 */
export function rememberLast<Answer>(): (inputs: readonly unknown[], workOut: () => Answer) => Answer {
  let last: { inputs: readonly unknown[]; answer: Answer } | undefined;
  return (inputs, workOut) => {
    if (!last?.inputs.every((input, index) => input === inputs[index])) last = { inputs, answer: workOut() };
    return last.answer;
  };
}
