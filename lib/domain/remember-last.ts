import { currentLanguage } from './language';

/**
 * Makes a memory of one answer. It works the answer out again only when one of the inputs is not the very value that
 * it was last time. The store replaces a table whenever a record in it changes, so tables make good inputs.
 * The language is always one, since an answer may hold words.
 */
export function rememberLast<Answer>(): (inputs: readonly unknown[], workOut: () => Answer) => Answer {
  let last: { inputs: readonly unknown[]; answer: Answer } | undefined;
  return (given, workOut) => {
    const inputs = [currentLanguage(), ...given];
    if (!last?.inputs.every((input, index) => input === inputs[index])) last = { inputs, answer: workOut() };
    return last.answer;
  };
}
