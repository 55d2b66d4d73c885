/** A phone's Return key only closes its keyboard, unless a field asks for more. */
export const enterSubmits = false;

export const choiceKeys = () => undefined;
